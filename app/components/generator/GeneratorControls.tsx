import { StyleSheet, View } from "react-native"
import Slider from "@react-native-community/slider"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import type { ReactElement } from "react"

import { Card } from "@app/components/base/Card"
import { IconButton } from "@app/components/base/IconButton"
import { PasswordText } from "@app/components/base/PasswordText"
import { SwitchRow } from "@app/components/base/SwitchRow"
import { Text } from "@app/components/base/Text"
import { StrengthBadge } from "@app/components/vault/PasswordStrength"
import { t } from "@app/i18n/translate"
import { spacing } from "@app/theme/tokens"
import { useTheme } from "@app/theme/useTheme"
import {
  CHARACTER_CLASSES,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from "@core/passwords/generatePassword"

import type { PasswordGenerator } from "./useGenerator"

export function GeneratorControls({ generator }: { generator: PasswordGenerator }): ReactElement {
  const { colors } = useTheme()
  const { password, options, regenerate } = generator
  const enabledClassCount = CHARACTER_CLASSES.filter((name) => options[name]).length

  return (
    <>
      <Card>
        <View style={styles.result}>
          <View style={styles.password}>
            <PasswordText password={password} preset="monoLarge" testID="generatedPassword" />
            <View style={styles.strength}>
              <StrengthBadge password={password} />
            </View>
          </View>
          <IconButton
            icon={RefreshCw}
            color="primary"
            label={t("editor.generator.regenerate")}
            onPress={regenerate}
          />
        </View>
      </Card>
      <Card>
        <View style={styles.length}>
          <View style={styles.lengthLabel}>
            <Text>{t("editor.generator.length")}</Text>
            <Text weight="semibold">{options.length}</Text>
          </View>
          <Slider
            aria-label={t("editor.generator.length")}
            aria-valuemin={MIN_PASSWORD_LENGTH}
            aria-valuemax={MAX_PASSWORD_LENGTH}
            aria-valuenow={options.length}
            minimumValue={MIN_PASSWORD_LENGTH}
            maximumValue={MAX_PASSWORD_LENGTH}
            step={1}
            value={options.length}
            onValueChange={(length) => regenerate({ length: Math.round(length) })}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.separator}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
        </View>
        {CHARACTER_CLASSES.map((name) => (
          <SwitchRow
            key={name}
            title={t(`editor.generator.${name}`)}
            isOn={options[name]}
            disabled={options[name] && enabledClassCount === 1}
            onChange={(isOn) => regenerate({ [name]: isOn })}
          />
        ))}
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  result: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  password: { flex: 1, gap: spacing.xs, padding: spacing.lg, paddingRight: 0 },
  strength: { flexDirection: "row", minHeight: 22 },
  length: { paddingHorizontal: spacing.lg, paddingTop: 14 },
  lengthLabel: { flexDirection: "row", justifyContent: "space-between" },
  slider: { height: 44 },
})

import { StyleSheet, View } from "react-native"
import Dices from "lucide-react-native/icons/dices"
import type { ReactElement } from "react"
import { useFormContext, useWatch } from "react-hook-form"

import { Button } from "@app/components/base/Button"
import { FormField } from "@app/components/base/FormField"
import { IconButton } from "@app/components/base/IconButton"
import { Sheet } from "@app/components/base/Sheet"
import { GeneratorControls } from "@app/components/generator/GeneratorControls"
import { useGenerator } from "@app/components/generator/useGenerator"
import { StrengthMeter } from "@app/components/vault/PasswordStrength"
import { useDisclosure } from "@app/hooks/useDisclosure"
import { t } from "@app/i18n/translate"
import { spacing } from "@app/theme/tokens"

import type { LoginFormValues } from "./formSchemas"
import { ReuseWarning } from "./ReuseWarning"

export function PasswordField({ itemId }: { itemId?: string }): ReactElement {
  const { control, setValue } = useFormContext<LoginFormValues>()
  const password = useWatch({ control, name: "password" })
  const generator = useGenerator()
  const sheet = useDisclosure()

  function openGenerator(): void {
    generator.regenerate()
    sheet.open()
  }

  function acceptPassword(): void {
    setValue("password", generator.password, { shouldDirty: true, shouldValidate: true })
    generator.saveOptions()
    sheet.close()
  }

  return (
    <View style={styles.field}>
      <FormField
        name="password"
        nextName="websites.0.address"
        label={t("item.password")}
        isSecret
        revealsToEdit
        accessory={
          <IconButton
            icon={Dices}
            color="primary"
            label={t("editor.generator.title")}
            onPress={openGenerator}
          />
        }
      />
      <StrengthMeter password={password} />
      <ReuseWarning password={password} itemId={itemId} />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("editor.generator.title")}
        footer={<Button label={t("editor.generator.use")} onPress={acceptPassword} />}
      >
        <GeneratorControls generator={generator} />
      </Sheet>
    </View>
  )
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } })

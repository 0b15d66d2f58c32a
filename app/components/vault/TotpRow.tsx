import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactElement, ReactNode } from "react"

import { Text } from "@app/components/base/Text"
import { ValueRow } from "@app/components/base/ValueRow"
import { useTotpCode } from "@app/hooks/useTotpCode"
import { t } from "@app/i18n/translate"
import { useServices } from "@app/services/ServicesContext"
import { useTicker } from "@app/stores/storeContexts"
import { spacing } from "@app/theme/tokens"
import { formatTotpCode, generateTotpCode } from "@core/totp/generateTotpCode"
import type { TotpSecret } from "@core/vault/model"

import { CodeText } from "./CodeText"
import { CopyButton } from "./CopyButton"
import { CountdownRing, WARNING_SECONDS } from "./CountdownRing"

interface TotpRowProps {
  totp: TotpSecret
  /** Adds the next code while the current one is about to expire. */
  showsNextCode?: boolean
  /** Buttons after the copy button. */
  children?: ReactNode
}

export const TotpRow = observer(function TotpRow(props: TotpRowProps): ReactElement {
  const { totp, showsNextCode = false, children } = props
  const { code, remainingSeconds } = useTotpCode(totp)
  const codes = (
    <View style={styles.codes}>
      <CodeText code={code} preset="monoLarge" />
      {showsNextCode && remainingSeconds <= WARNING_SECONDS && <NextCode totp={totp} />}
    </View>
  )

  return (
    <ValueRow label={t("item.code")} value={codes}>
      <CountdownRing remainingSeconds={remainingSeconds} totalSeconds={totp.period} size={32} />
      <CopyButton name={t("item.code")} text={code} isSecret />
      {children}
    </ValueRow>
  )
})

const NextCode = observer(function NextCode({ totp }: { totp: TotpSecret }): ReactElement {
  const { crypto } = useServices()
  const code = generateTotpCode(crypto, totp, useTicker().unixTime + totp.period)
  return <Text preset="caption">{t("authenticator.nextCode", { code: formatTotpCode(code) })}</Text>
})

const styles = StyleSheet.create({
  codes: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
})

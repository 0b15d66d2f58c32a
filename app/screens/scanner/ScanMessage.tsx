import { type ReactElement, useEffect } from "react"
import { AccessibilityInfo, StyleSheet } from "react-native"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import KeyRound from "lucide-react-native/icons/key-round"

import { Notice } from "@app/components/base/Notice"
import { Text } from "@app/components/base/Text"
import { t } from "@app/i18n/translate"
import { spacing } from "@app/theme/tokens"

const REJECTIONS = {
  invalid: { titleKey: "authenticator.error.invalid", tone: "danger", icon: CircleAlert },
  unsupported: { titleKey: "authenticator.error.unsupported", tone: "warning", icon: CircleAlert },
  systemPasskey: { titleKey: "authenticator.error.unsupported", tone: "passkey", icon: KeyRound },
  notSetupCode: { titleKey: "scanner.notSetupCode", tone: "warning", icon: CircleAlert },
} as const

export type ScanRejection = keyof typeof REJECTIONS

interface ScanMessageProps {
  hint: string
  /** Why the last code was not accepted. It replaces `hint`. */
  rejection: ScanRejection | null
}

export function ScanMessage({ hint, rejection }: ScanMessageProps): ReactElement {
  useEffect(() => {
    if (rejection) AccessibilityInfo.announceForAccessibility(t(REJECTIONS[rejection].titleKey))
  }, [rejection])

  if (!rejection) {
    return (
      <Text isCentered style={styles.hint}>
        {hint}
      </Text>
    )
  }

  const { titleKey, tone, icon } = REJECTIONS[rejection]
  return (
    <Notice tone={tone} icon={icon} title={t(titleKey)}>
      {t(`scanner.rejection.${rejection}`)}
    </Notice>
  )
}

const styles = StyleSheet.create({
  hint: { alignSelf: "center", maxWidth: 290, marginTop: spacing.md },
})

import { StyleSheet, View } from "react-native"
import type { ReactElement } from "react"

import { Card } from "@app/components/base/Card"
import { ProgressBar } from "@app/components/base/ProgressBar"
import { Text } from "@app/components/base/Text"
import { t } from "@app/i18n/translate"
import { spacing } from "@app/theme/tokens"
import { findMissingPartIndex, type Transfer } from "@core/totp/transfer"

export function TransferProgress({ transfer }: { transfer: Transfer }): ReactElement {
  const { parts, partCount } = transfer
  const label = t("authenticator.transfer.progress", { scannedCount: parts.length, partCount })
  const position = findMissingPartIndex(transfer) + 1
  return (
    <Card>
      <View aria-live="polite" style={styles.progress}>
        <View>
          <Text weight="semibold">{label}</Text>
          <Text preset="secondary">{t("authenticator.transfer.nextPart", { position })}</Text>
        </View>
        <ProgressBar label={label} progress={parts.length / partCount} />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
})

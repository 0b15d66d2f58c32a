import KeyRound from "lucide-react-native/icons/key-round"
import type { ReactElement } from "react"

import { Notice } from "@app/components/base/Notice"
import { t } from "@app/i18n/translate"
import { type ExportFormat, findIncompatiblePasskeys } from "@core/exporters/exportItems"
import type { VaultItem } from "@core/vault/model"

interface IncompatiblePasskeysProps {
  items: VaultItem[]
  format: ExportFormat
}

export function IncompatiblePasskeys({
  items,
  format,
}: IncompatiblePasskeysProps): ReactElement | null {
  const names = findIncompatiblePasskeys(items, format).map(({ rpId, userName }) =>
    [userName, rpId].filter(Boolean).join(" · ")
  )
  if (names.length === 0) return null
  return (
    <Notice tone="passkey" icon={KeyRound} title={t(`transfer.export.${format}.incompatible`)}>
      {`${names.join("\n")}\n\n${t(`transfer.export.${format}.incompatibleReason`)}`}
    </Notice>
  )
}

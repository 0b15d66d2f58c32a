import Globe from "lucide-react-native/icons/globe"
import KeyRound from "lucide-react-native/icons/key-round"
import StickyNote from "lucide-react-native/icons/sticky-note"
import Timer from "lucide-react-native/icons/timer"
import type { ReactElement } from "react"

import { Card } from "@app/components/base/Card"
import { CountRow } from "@app/components/base/CountRow"
import { t } from "@app/i18n/translate"
import type { VaultItem } from "@core/vault/model"
import { FILTER_PREDICATES } from "@core/vault/search/filterItems"

export const CATEGORY_ICONS = {
  logins: { icon: Globe, tone: "primary" },
  passkeys: { icon: KeyRound, tone: "passkey" },
  notes: { icon: StickyNote, tone: "warning" },
  codes: { icon: Timer, tone: "info" },
} as const

const CATEGORIES = ["logins", "passkeys", "notes", "codes"] as const

export function ItemCountsCard({ items }: { items: readonly VaultItem[] }): ReactElement {
  return (
    <Card hasTiles>
      {CATEGORIES.map((category) => (
        <CountRow
          key={category}
          {...CATEGORY_ICONS[category]}
          title={t(`vault.filter.${category}`)}
          count={items.filter(FILTER_PREDICATES[category]).length}
        />
      ))}
    </Card>
  )
}

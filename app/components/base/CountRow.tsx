import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"

import { t } from "@app/i18n/translate"
import type { Tone } from "@app/theme/tokens"

import { IconTile } from "./IconTile"
import { ListRow } from "./ListRow"
import { Text } from "./Text"

interface CountRowProps {
  icon: LucideIcon
  tone: Tone
  title: string
  subtitle?: string
  count: number
}

export function CountRow({ icon, tone, count, ...textProps }: CountRowProps): ReactElement {
  return (
    <ListRow
      {...textProps}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <Text preset="subheading" color={count === 0 ? "textSecondary" : "text"}>
          {t("common.number", { value: count })}
        </Text>
      }
    />
  )
}

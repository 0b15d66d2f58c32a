import { useWindowDimensions } from "react-native"
import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"

import { Card } from "@app/components/base/Card"
import { IconTile } from "@app/components/base/IconTile"
import { ListRow } from "@app/components/base/ListRow"
import { RadioRow } from "@app/components/base/RadioRow"
import { Sheet } from "@app/components/base/Sheet"
import { useDisclosure } from "@app/hooks/useDisclosure"
import { t } from "@app/i18n/translate"

/** The window width that the title and "Immediately" need side by side, at a font scale of 1. */
const MIN_INLINE_WIDTH = 340

interface DurationSettingProps<Seconds extends number> {
  icon: LucideIcon
  title: string
  message: string
  options: readonly Seconds[]
  seconds: Seconds
  onChange: (seconds: Seconds) => void
}

export function DurationSetting<Seconds extends number>(
  props: DurationSettingProps<Seconds>
): ReactElement {
  const { icon, title, message, options, seconds, onChange } = props
  const sheet = useDisclosure()
  const { width, fontScale } = useWindowDimensions()
  const isStacked = width / fontScale < MIN_INLINE_WIDTH
  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={isStacked ? formatDuration(seconds) : undefined}
        value={isStacked ? undefined : formatDuration(seconds)}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={title} message={message}>
        <Card>
          {options.map((option) => (
            <RadioRow
              key={option}
              title={formatDuration(option)}
              isSelected={option === seconds}
              onPress={() => {
                onChange(option)
                sheet.close()
              }}
            />
          ))}
        </Card>
      </Sheet>
    </>
  )
}

function formatDuration(seconds: number): string {
  if (seconds === 0) return t("settings.duration.immediate")
  if (seconds <= 60) return t("settings.duration.seconds", { count: seconds })
  return t("settings.duration.minutes", { count: seconds / 60 })
}

import Globe from "lucide-react-native/icons/globe"
import ScanLine from "lucide-react-native/icons/scan-line"
import StickyNote from "lucide-react-native/icons/sticky-note"
import type { ReactElement } from "react"

import { Card } from "@app/components/base/Card"
import { IconTile } from "@app/components/base/IconTile"
import { ListRow } from "@app/components/base/ListRow"
import { Sheet } from "@app/components/base/Sheet"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"

const OPTIONS = [
  { name: "login", routeName: "LoginEditor", icon: Globe, tone: "primary" },
  { name: "note", routeName: "NoteEditor", icon: StickyNote, tone: "warning" },
  { name: "scan", routeName: "Scanner", icon: ScanLine, tone: "info" },
] as const

interface AddSheetProps {
  isOpen: boolean
  onClose: () => void
  onChoose: () => void
}

export function AddSheet({ isOpen, onClose, onChoose }: AddSheetProps): ReactElement {
  const navigation = useAppNavigation()
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("vault.add.title")}>
      <Card hasTiles>
        {OPTIONS.map(({ name, routeName, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`vault.add.${name}`)}
            subtitle={t(`vault.add.${name}Hint`)}
            onPress={() => {
              onClose()
              onChoose()
              navigation.navigate(routeName)
            }}
          />
        ))}
      </Card>
    </Sheet>
  )
}

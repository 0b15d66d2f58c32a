import { type ReactElement, useState } from "react"
import Scale from "lucide-react-native/icons/scale"

import { FlatCardList } from "@app/components/base/FlatCardList"
import { Header } from "@app/components/base/Header"
import { IconTile } from "@app/components/base/IconTile"
import { ListRow } from "@app/components/base/ListRow"
import { Screen } from "@app/components/base/Screen"
import { Sheet } from "@app/components/base/Sheet"
import { useDisclosure } from "@app/hooks/useDisclosure"
import { t } from "@app/i18n/translate"
import notices from "@assets/licenses.json"

export function LicensesScreen(): ReactElement {
  const sheet = useDisclosure()
  const [notice, setNotice] = useState({ name: "", text: "" })

  return (
    <Screen preset="fixed" header={<Header title={t("settings.about.licenses")} />}>
      <FlatCardList
        rows={notices}
        renderItem={(item: (typeof notices)[number]) => (
          <ListRow
            leading={<IconTile icon={Scale} tone="info" />}
            title={item.name}
            subtitle={item.license}
            onPress={() => {
              setNotice(item)
              sheet.open()
            }}
          />
        )}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={notice.name}
        message={notice.text}
      />
    </Screen>
  )
}

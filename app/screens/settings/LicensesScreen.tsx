import { FlashList } from "@shopify/flash-list"
import Scale from "lucide-react-native/icons/scale"
import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { CardSegment } from "@app/components/base/CardSegment"
import { Header } from "@app/components/base/Header"
import { IconTile } from "@app/components/base/IconTile"
import { ListRow } from "@app/components/base/ListRow"
import { Sheet } from "@app/components/base/Sheet"
import { useDisclosure } from "@app/hooks/useDisclosure"
import { t } from "@app/i18n/translate"
import { spacing } from "@app/theme/tokens"
import notices from "@assets/licenses.json"

export function LicensesScreen(): ReactElement {
  const insets = useSafeAreaInsets()
  const sheet = useDisclosure()
  const [notice, setNotice] = useState({ name: "", text: "" })

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Header title={t("settings.about.licenses")} />
      <FlashList
        data={notices}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: insets.bottom + spacing.xl,
        }}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === notices.length - 1}>
            <ListRow
              leading={<IconTile icon={Scale} tone="info" />}
              title={item.name}
              subtitle={item.license}
              onPress={() => {
                setNotice(item)
                sheet.open()
              }}
            />
          </CardSegment>
        )}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={notice.name}
        message={notice.text}
      />
    </View>
  )
}

const styles = StyleSheet.create({ screen: { flex: 1 } })

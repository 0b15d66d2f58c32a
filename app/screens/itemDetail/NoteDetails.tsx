import { StyleSheet } from "react-native"
import Copy from "lucide-react-native/icons/copy"
import type { ReactElement } from "react"

import { Card } from "@app/components/base/Card"
import { Icon } from "@app/components/base/Icon"
import { ListRow } from "@app/components/base/ListRow"
import { Text } from "@app/components/base/Text"
import { useClipboard } from "@app/hooks/useClipboard"
import { t } from "@app/i18n/translate"
import { spacing } from "@app/theme/tokens"
import type { Note } from "@core/vault/model"

export function NoteDetails({ note }: { note: Note }): ReactElement {
  const { copySecret } = useClipboard()
  const isEmpty = note.body === ""
  return (
    <Card>
      <Text color={isEmpty ? "textSecondary" : "text"} style={styles.body}>
        {isEmpty ? t("item.emptyNote") : note.body}
      </Text>
      {!isEmpty && (
        <ListRow
          title={t("item.copyNote")}
          titleColor="primary"
          trailing={<Icon icon={Copy} color="primary" size={20} />}
          onPress={() => copySecret(t("item.note"), note.body)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({ body: { padding: spacing.lg, lineHeight: 24 } })

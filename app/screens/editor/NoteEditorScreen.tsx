import { StyleSheet } from "react-native"
import type { ReactElement } from "react"

import { FormField } from "@app/components/base/FormField"
import { t } from "@app/i18n/translate"
import type { ScreenProps } from "@app/navigators/routes"
import { useServices } from "@app/services/ServicesContext"
import { useVaultStore } from "@app/stores/storeContexts"
import { generateUuid } from "@core/crypto/uuid"
import { createNote } from "@core/vault/items"
import { MAX_NOTE_LENGTH } from "@core/vault/model"
import { findNote } from "@core/vault/operations"

import { EditorLayout } from "./EditorLayout"
import { noteFormSchema } from "./formSchemas"
import { useEditorForm } from "./useEditorForm"

export function NoteEditorScreen({ route }: ScreenProps<"NoteEditor">): ReactElement {
  const itemId = route.params?.itemId
  const { crypto } = useServices()
  const { title = "", body = "" } = findNote(useVaultStore().vault, itemId) ?? {}
  const form = useEditorForm({
    routeName: route.name,
    itemId,
    schema: noteFormSchema,
    defaultValues: { title, body },
  })

  return (
    <EditorLayout
      title={t(itemId ? "editor.editNote" : "editor.newNote")}
      isNew={!itemId}
      form={form}
      buildItem={(values, vault, now) => {
        const note = findNote(vault, itemId)
        if (!note) return createNote({ id: generateUuid(crypto), createdAt: now, ...values })
        return { ...note, ...values, updatedAt: now }
      }}
    >
      <FormField
        name="title"
        nextName="body"
        label={t("editor.title")}
        placeholder={t("editor.noteTitlePlaceholder")}
        autoCapitalize="sentences"
      />
      <FormField
        name="body"
        label={t("item.note")}
        placeholder={t("editor.bodyPlaceholder")}
        hint={t("editor.characterCount", {
          length: form.watch("body").length,
          limit: MAX_NOTE_LENGTH,
        })}
        autoCapitalize="sentences"
        multiline
        style={styles.body}
      />
    </EditorLayout>
  )
}

const styles = StyleSheet.create({ body: { minHeight: 260 } })

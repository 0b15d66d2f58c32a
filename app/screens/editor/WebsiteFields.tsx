import { StyleSheet, View } from "react-native"
import CircleMinus from "lucide-react-native/icons/circle-minus"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { useFieldArray } from "react-hook-form"

import { Button } from "@app/components/base/Button"
import { FormField } from "@app/components/base/FormField"
import { IconButton } from "@app/components/base/IconButton"
import { Text } from "@app/components/base/Text"
import { t } from "@app/i18n/translate"

import type { LoginFormValues } from "./formSchemas"

export function WebsiteFields(): ReactElement {
  const { fields, append, remove } = useFieldArray<LoginFormValues>({ name: "websites" })
  return (
    <View style={styles.websites}>
      <Text preset="caption">{t("item.websites")}</Text>
      {fields.map((field, index) => (
        <FormField
          key={field.id}
          name={`websites.${index}.address`}
          nextName={index + 1 < fields.length ? `websites.${index + 1}.address` : "notes"}
          label={t("editor.website", { position: index + 1 })}
          isLabelHidden
          placeholder={t("editor.websitePlaceholder")}
          inputMode="url"
          accessory={
            <IconButton
              icon={CircleMinus}
              color="textSecondary"
              label={t("editor.removeWebsite", { position: index + 1 })}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      <Button
        preset="text"
        isCompact
        icon={Plus}
        label={t("editor.addWebsite")}
        onPress={() => append({ address: "" })}
        style={styles.addButton}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  websites: { gap: 6, marginBottom: -6 },
  addButton: { alignSelf: "flex-start", paddingHorizontal: 0 },
})

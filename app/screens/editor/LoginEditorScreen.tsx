import type { ReactElement } from "react"
import { Controller } from "react-hook-form"

import { FormField } from "@app/components/base/FormField"
import { t } from "@app/i18n/translate"
import type { ScreenProps } from "@app/navigators/routes"
import { TotpField } from "@app/screens/authenticator/TotpField"
import { useServices } from "@app/services/ServicesContext"
import { useVaultStore } from "@app/stores/storeContexts"
import { generateUuid } from "@core/crypto/uuid"
import { editLogin } from "@core/vault/editLogin"
import { createLogin } from "@core/vault/items"
import type { Login } from "@core/vault/model"
import { findLogin } from "@core/vault/operations"

import { EditorLayout } from "./EditorLayout"
import { loginFormSchema, type LoginFormValues } from "./formSchemas"
import { PasswordField } from "./PasswordField"
import { pickChangedValues } from "./pickChangedValues"
import { useEditorForm } from "./useEditorForm"
import { WebsiteFields } from "./WebsiteFields"

export function LoginEditorScreen({ route }: ScreenProps<"LoginEditor">): ReactElement {
  const itemId = route.params?.itemId
  const { crypto } = useServices()
  const form = useEditorForm({
    routeName: route.name,
    itemId,
    schema: loginFormSchema,
    defaultValues: getFormValues(findLogin(useVaultStore().vault, itemId)),
  })

  return (
    <EditorLayout
      title={t(itemId ? "editor.editLogin" : "editor.newLogin")}
      isNew={!itemId}
      form={form}
      buildItem={(values, vault, now) => {
        const login = findLogin(vault, itemId)
        if (!login) return createLogin({ id: generateUuid(crypto), createdAt: now, ...values })
        // Autofill may have changed the login's other fields since the form opened.
        return editLogin(login, pickChangedValues(values, form.formState.dirtyFields), now)
      }}
    >
      <FormField
        name="title"
        nextName="username"
        label={t("editor.title")}
        placeholder={t("editor.loginTitlePlaceholder")}
        autoCapitalize="words"
      />
      <FormField
        name="username"
        nextName="password"
        label={t("item.username")}
        placeholder={t("editor.usernamePlaceholder")}
        inputMode="email"
      />
      <PasswordField itemId={itemId} />
      <WebsiteFields />
      <Controller
        control={form.control}
        name="totp"
        render={({ field }) => <TotpField totp={field.value} onChange={field.onChange} />}
      />
      <FormField
        name="notes"
        label={t("item.notes")}
        placeholder={t("editor.notesPlaceholder")}
        autoCapitalize="sentences"
        multiline
      />
    </EditorLayout>
  )
}

function getFormValues(login: Login | undefined): LoginFormValues {
  const websites = login?.websites.length ? login.websites : [""]
  return {
    title: login?.title ?? "",
    username: login?.username ?? "",
    password: login?.password ?? "",
    websites: websites.map((address) => ({ address })),
    totp: login?.totp ?? null,
    notes: login?.notes ?? "",
  }
}

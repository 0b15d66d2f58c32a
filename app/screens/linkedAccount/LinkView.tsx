import { standardSchemaResolver } from "@hookform/resolvers/standard-schema"
import EyeOff from "lucide-react-native/icons/eye-off"
import ScanLine from "lucide-react-native/icons/scan-line"
import Smartphone from "lucide-react-native/icons/smartphone"
import type { ReactElement } from "react"
import { FormProvider, useForm } from "react-hook-form"
import * as z from "zod"

import { Button } from "@app/components/base/Button"
import { Card } from "@app/components/base/Card"
import { FormField } from "@app/components/base/FormField"
import { Header } from "@app/components/base/Header"
import { IconTile } from "@app/components/base/IconTile"
import { ListRow } from "@app/components/base/ListRow"
import { Notice } from "@app/components/base/Notice"
import { Screen } from "@app/components/base/Screen"
import { describeFailure } from "@app/components/relay/describeFailure"
import { t } from "@app/i18n/translate"
import { getRelayFailure, RelayError } from "@app/services/relay/RelayError"
import { handleSchema, MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH } from "@core/crossDevice/relayApi"

import { useLinkAccount } from "./useLinkAccount"

const FEATURES = [
  { name: "signIn", icon: ScanLine },
  { name: "privacy", icon: EyeOff },
  { name: "vault", icon: Smartphone },
] as const

const linkFormSchema = z.object({
  handle: z
    .string()
    .trim()
    .toLowerCase()
    .refine(
      (handle) => handleSchema.safeParse(handle).success,
      t("linkedAccount.link.handleInvalid", { min: MIN_HANDLE_LENGTH, max: MAX_HANDLE_LENGTH })
    ),
})

export function LinkView(): ReactElement {
  const { mutate: linkAccount, isPending, error } = useLinkAccount()
  const form = useForm({
    defaultValues: { handle: "" },
    resolver: standardSchemaResolver(linkFormSchema),
  })

  function showFieldError(linkError: Error): void {
    if (getRelayFailure(linkError) !== "handleTaken") return
    form.setError("handle", { message: describeFailure("handleTaken").title })
  }

  const submitForm = form.handleSubmit(({ handle }) => {
    if (!isPending) linkAccount(handle, { onError: showFieldError })
  })

  return (
    <Screen
      header={<Header />}
      title={t("linkedAccount.title")}
      message={t("linkedAccount.link.message")}
      footer={
        <Button
          label={t("linkedAccount.link.submit")}
          isLoading={isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormProvider {...form}>
        <FormField
          name="handle"
          label={t("linkedAccount.link.handle")}
          placeholder={t("linkedAccount.link.handlePlaceholder")}
          hint={t("linkedAccount.link.handleHint")}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={() => void submitForm()}
        />
      </FormProvider>
      {error && <LinkErrorNotice error={error} />}
      <Card hasTiles>
        {FEATURES.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`linkedAccount.link.${name}Title`)}
            subtitle={t(`linkedAccount.link.${name}Message`)}
          />
        ))}
      </Card>
    </Screen>
  )
}

function LinkErrorNotice({ error }: { error: Error }): ReactElement | null {
  if (!(error instanceof RelayError)) return <Notice tone="danger">{t("common.saveFailed")}</Notice>
  if (error.failure === "handleTaken") return null

  const { tone, icon, title, message } = describeFailure(error.failure)
  return (
    <Notice tone={tone} icon={icon} title={title}>
      {message}
    </Notice>
  )
}

import { type ReactElement, useState } from "react"
import { standardSchemaResolver } from "@hookform/resolvers/standard-schema"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import { FormProvider, useForm } from "react-hook-form"
import * as z from "zod"

import { Button } from "@app/components/base/Button"
import { FileCard } from "@app/components/base/FileCard"
import { FormField } from "@app/components/base/FormField"
import { Header } from "@app/components/base/Header"
import { Notice } from "@app/components/base/Notice"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"
import { StrengthMeter } from "@app/components/vault/PasswordStrength"
import { t } from "@app/i18n/translate"
import type { ScreenProps } from "@app/navigators/routes"
import { MIN_PASSPHRASE_LENGTH } from "@core/backup/backupEncryption"

import { type SavedBackup, useBackupExport } from "./useBackupExport"

const passphraseFormSchema = z
  .object({
    passphrase: z
      .string()
      .min(MIN_PASSPHRASE_LENGTH, t("backup.export.tooShort", { length: MIN_PASSPHRASE_LENGTH })),
    repetition: z.string(),
  })
  .refine(({ passphrase, repetition }) => passphrase === repetition, {
    path: ["repetition"],
    error: t("backup.export.mismatch"),
  })

export function ExportBackupScreen({ navigation }: ScreenProps<"ExportBackup">): ReactElement {
  const exportBackup = useBackupExport()
  const [savedBackup, setSavedBackup] = useState<SavedBackup | null>(null)
  const form = useForm({
    defaultValues: { passphrase: "", repetition: "" },
    resolver: standardSchemaResolver(passphraseFormSchema),
  })
  const { isSubmitting } = form.formState
  const submitForm = form.handleSubmit(({ passphrase }) =>
    exportBackup(passphrase).then(setSavedBackup)
  )

  if (savedBackup) {
    return (
      <Screen footer={<Button label={t("common.done")} onPress={() => navigation.goBack()} />}>
        <StateView
          icon={ShieldCheck}
          title={t("backup.export.doneTitle")}
          message={t("backup.export.doneMessage")}
        >
          <FileCard
            name={savedBackup.fileName}
            details={t("backup.itemCount", { count: savedBackup.itemCount })}
          />
        </StateView>
      </Screen>
    )
  }

  return (
    <Screen
      header={<Header />}
      title={t("backup.export.title")}
      message={t("backup.export.message")}
      footer={
        <Button
          label={t(isSubmitting ? "backup.export.encrypting" : "backup.export.action")}
          isLoading={isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormProvider {...form}>
        <FormField
          name="passphrase"
          nextName="repetition"
          label={t("backup.passphrase")}
          hint={t("backup.export.passphraseHint", { length: MIN_PASSPHRASE_LENGTH })}
          isSecret
        />
        <StrengthMeter password={form.watch("passphrase")} />
        <FormField
          name="repetition"
          label={t("backup.export.repeat")}
          isSecret
          enterKeyHint="done"
        />
      </FormProvider>
      <Notice tone="warning">{t("backup.export.warning")}</Notice>
    </Screen>
  )
}

import ArchiveRestore from "lucide-react-native/icons/archive-restore"
import FileLock from "lucide-react-native/icons/file-lock"
import FileX from "lucide-react-native/icons/file-x"
import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { Header } from "@app/components/base/Header"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"

import { describeProblem, type ImportProblem } from "./importMessages"

const ENCRYPTION_REASONS: ImportProblem["reason"][] = [
  "bitwardenAccountRestricted",
  "bitwardenArgon2",
  "enteEncrypted",
  "keepassDatabase",
  "protonPassPgp",
]

interface ImportRefusalViewProps {
  problem: ImportProblem
  isPicking: boolean
  onChoose: () => void
  onBack: () => void
}

export function ImportRefusalView({
  problem,
  isPicking,
  onChoose,
  onBack,
}: ImportRefusalViewProps): ReactElement {
  const navigation = useAppNavigation()
  const header = <Header title={t("transfer.import.title")} onLeave={onBack} />

  if (problem.reason === "fernkeyBackup") {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={t("backup.import.title")}
            onPress={() => navigation.replace("ImportBackup")}
          />
        }
      >
        <StateView icon={ArchiveRestore} {...describeProblem(problem)} />
      </Screen>
    )
  }

  const isEncrypted = ENCRYPTION_REASONS.includes(problem.reason)
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t("transfer.import.chooseAnother")}
          isLoading={isPicking}
          onPress={onChoose}
        />
      }
    >
      <StateView
        icon={isEncrypted ? FileLock : FileX}
        tone={isEncrypted ? "warning" : "danger"}
        {...describeProblem(problem)}
      />
    </Screen>
  )
}

import { type ReactElement, useState } from "react"
import ArchiveRestore from "lucide-react-native/icons/archive-restore"
import FileX from "lucide-react-native/icons/file-x"

import { Button } from "@app/components/base/Button"
import { Header } from "@app/components/base/Header"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"
import { useFiles } from "@app/hooks/useFiles"
import { t } from "@app/i18n/translate"
import { useServices } from "@app/services/ServicesContext"
import {
  type BackupFile,
  MAX_BACKUP_BYTE_LENGTH,
  MAX_BACKUP_MEGABYTES,
  parseBackupFile,
} from "@core/backup/parseBackupFile"

type Problem = "tooLarge" | "unreadable" | "notBackup" | "damaged" | "newerVersion"

export interface ChosenBackup {
  fileName: string
  backupFile: BackupFile
}

interface ChooseBackupViewProps {
  title: string
  onChoose: (chosenBackup: ChosenBackup) => void
}

export function ChooseBackupView({ title, onChoose }: ChooseBackupViewProps): ReactElement {
  const { crypto } = useServices()
  const { pickFile } = useFiles()
  const [problem, setProblem] = useState<Problem | null>(null)
  const [isPicking, setIsPicking] = useState(false)

  async function chooseFile(): Promise<void> {
    setIsPicking(true)
    const pickResult = await pickFile(MAX_BACKUP_BYTE_LENGTH)
    setIsPicking(false)
    if (pickResult.kind === "cancelled") return
    if (pickResult.kind !== "ok") return setProblem(pickResult.kind)

    const parseResult = parseBackupFile(crypto, pickResult.file.bytes)
    if (parseResult.kind !== "ok") return setProblem(parseResult.kind)
    onChoose({ fileName: pickResult.file.name, backupFile: parseResult.backupFile })
  }

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button
          label={t(problem ? "backup.open.chooseAnother" : "backup.open.choose")}
          isLoading={isPicking}
          onPress={() => void chooseFile()}
        />
      }
    >
      {problem ? (
        <StateView
          icon={FileX}
          tone="danger"
          title={t(`backup.open.problem.${problem}.title`)}
          message={t(`backup.open.problem.${problem}.message`, { limit: MAX_BACKUP_MEGABYTES })}
        />
      ) : (
        <StateView
          icon={ArchiveRestore}
          hasItemTiles
          title={t("backup.open.chooseTitle")}
          message={t("backup.open.chooseMessage")}
        />
      )}
    </Screen>
  )
}

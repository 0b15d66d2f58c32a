import type { ReactElement } from "react"

import { PassphraseScreen } from "@app/components/base/PassphraseScreen"
import { t } from "@app/i18n/translate"

import { ChooseExportView } from "./ChooseExportView"
import { ImportDoneView } from "./ImportDoneView"
import { ImportPreviewView } from "./ImportPreviewView"
import { ImportProgressView } from "./ImportProgressView"
import { ImportRefusalView } from "./ImportRefusalView"
import { useImportFlow } from "./useImportFlow"

export function ImportItemsScreen(): ReactElement {
  const { state, isPicking, chooseFile, readFile, importItems, resetFlow } = useImportFlow()

  switch (state.step) {
    case "choose":
      return <ChooseExportView isPicking={isPicking} onChoose={chooseFile} />
    case "reading":
      return <ImportProgressView {...state} onCancel={resetFlow} />
    case "passphrase":
      return (
        <PassphraseScreen
          fileName={state.file.name}
          details={t("transfer.import.protectedFile")}
          actionLabel={t("transfer.import.openFile")}
          onSubmit={(passphrase) => readFile(state.file, passphrase)}
          onBack={resetFlow}
        />
      )
    case "refused":
      return (
        <ImportRefusalView
          problem={state.problem}
          isPicking={isPicking}
          onChoose={chooseFile}
          onBack={resetFlow}
        />
      )
    case "preview":
      return (
        <ImportPreviewView
          summary={state.summary}
          onImport={() => importItems(state.summary)}
          onBack={resetFlow}
        />
      )
    case "done":
      return <ImportDoneView summary={state.summary} onBack={resetFlow} />
  }
}

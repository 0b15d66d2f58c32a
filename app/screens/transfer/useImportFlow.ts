import { useEffect, useRef, useState } from "react"

import { useFiles } from "@app/hooks/useFiles"
import { useVaultUpdate } from "@app/hooks/useVaultUpdate"
import { t } from "@app/i18n/translate"
import type { NamedFile } from "@app/services/FileService"
import { useServices } from "@app/services/ServicesContext"
import { useVaultStore } from "@app/stores/storeContexts"
import type { ImportFormat } from "@core/importers/Importer"
import { MAX_IMPORT_BYTE_LENGTH } from "@core/importers/limits"
import { applyImport, type ImportPlan, planImport } from "@core/importers/planImport"
import type { ExportContents } from "@core/importers/readExportFile"

import type { ImportProblem } from "./importMessages"
import { readFileInSlices } from "./readFileInSlices"

export interface ImportSummary {
  fileName: string
  format: ImportFormat
  isEncrypted: boolean
  plan: ImportPlan
}

type ImportState =
  | { step: "choose" }
  | { step: "reading"; fileName: string; progress: number }
  | { step: "passphrase"; file: NamedFile }
  | { step: "refused"; problem: ImportProblem }
  | { step: "preview" | "done"; summary: ImportSummary }

interface ImportFlow {
  state: ImportState
  isPicking: boolean
  chooseFile: () => void
  /** Resolves to an error message when `passphrase` is wrong. */
  readFile: (file: NamedFile, passphrase?: string) => Promise<string | undefined>
  importItems: (summary: ImportSummary) => void
  /** Abandons the file, also while it is being read. */
  resetFlow: () => void
}

export function useImportFlow(): ImportFlow {
  const services = useServices()
  const vaultStore = useVaultStore()
  const updateVault = useVaultUpdate()
  const { pickFile } = useFiles()
  const [state, setState] = useState<ImportState>({ step: "choose" })
  const [isPicking, setIsPicking] = useState(false)
  const abortControllerRef = useRef<AbortController>(null)

  // Locking unmounts the screen, and the file's secrets must not outlive it.
  useEffect(() => () => abortControllerRef.current?.abort(), [])

  async function chooseFile(): Promise<void> {
    abortControllerRef.current = new AbortController()
    setIsPicking(true)
    const result = await pickFile(MAX_IMPORT_BYTE_LENGTH)
    setIsPicking(false)
    if (result.kind === "cancelled") return
    if (result.kind !== "ok") return setState({ step: "refused", problem: { reason: result.kind } })

    setState({ step: "reading", fileName: result.file.name, progress: 0 })
    await readFile(result.file)
  }

  async function readFile(file: NamedFile, passphrase?: string): Promise<string | undefined> {
    const contents = await readFileInSlices(services, {
      bytes: file.bytes,
      passphrase,
      signal: abortControllerRef.current?.signal,
      onProgress: (progress) => setState({ step: "reading", fileName: file.name, progress }),
    })
    if (contents.kind === "ok") showContents(file.name, contents)
    if (contents.kind !== "refused") return undefined

    const { reason } = contents
    const needsPassphrase = reason === "passphraseRequired" || reason === "wrongPassphrase"
    if (needsPassphrase) setState({ step: "passphrase", file })
    else setState({ step: "refused", problem: { ...contents, reason } })
    return reason === "wrongPassphrase" ? t("transfer.import.wrongPassphrase") : undefined
  }

  function showContents(fileName: string, { format, isEncrypted, results }: ExportContents): void {
    if (results.length === 0) return setState({ step: "refused", problem: { reason: "emptyFile" } })
    const plan = planImport(vaultStore.items, results)
    const step = plan.newItems.length > 0 ? "preview" : "done"
    setState({ step, summary: { fileName, format, isEncrypted, plan } })
  }

  function importItems(summary: ImportSummary): void {
    const isSaved = updateVault((vault, now) => applyImport(vault, summary.plan, now))
    if (isSaved) setState({ step: "done", summary })
  }

  function resetFlow(): void {
    abortControllerRef.current?.abort()
    setState({ step: "choose" })
  }

  return { state, isPicking, chooseFile: () => void chooseFile(), readFile, importItems, resetFlow }
}

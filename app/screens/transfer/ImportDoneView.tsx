import CircleCheck from "lucide-react-native/icons/circle-check"
import FileSearch from "lucide-react-native/icons/file-search"
import Trash from "lucide-react-native/icons/trash"
import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { Header } from "@app/components/base/Header"
import { Notice } from "@app/components/base/Notice"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"

import { ImportResultList } from "./ImportResultList"
import type { ImportSummary } from "./useImportFlow"

interface ImportDoneViewProps {
  summary: ImportSummary
  onBack: () => void
}

export function ImportDoneView({ summary, onBack }: ImportDoneViewProps): ReactElement {
  const navigation = useAppNavigation()
  const { fileName, isEncrypted, plan } = summary
  const count = plan.newItems.length

  return (
    <Screen
      preset="fixed"
      header={
        // In the footer, this would receive the second tap of a double tap on Import.
        <Header onLeave={onBack}>
          <Button isCompact label={t("common.done")} onPress={() => navigation.popToTop()} />
        </Header>
      }
    >
      <ImportResultList plan={plan} isImported>
        {count > 0 ? (
          <StateView icon={CircleCheck} title={t("transfer.import.doneTitle", { count })} />
        ) : (
          <StateView
            icon={FileSearch}
            tone="info"
            title={t("transfer.import.nothingNewTitle")}
            message={t("transfer.import.nothingNewMessage")}
          />
        )}
        {!isEncrypted && (
          <Notice tone="warning" icon={Trash} title={t("transfer.import.deleteTitle")}>
            {t("transfer.import.deleteMessage", { name: fileName })}
          </Notice>
        )}
      </ImportResultList>
    </Screen>
  )
}

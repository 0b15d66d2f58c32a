import { type ReactElement, useState } from "react"

import { Button } from "@app/components/base/Button"
import { Card } from "@app/components/base/Card"
import { Header } from "@app/components/base/Header"
import { ListRow } from "@app/components/base/ListRow"
import { Screen } from "@app/components/base/Screen"
import { SiteIcon } from "@app/components/vault/SiteIcon"
import { useDisclosure } from "@app/hooks/useDisclosure"
import { t } from "@app/i18n/translate"

import { ExportStepsSheet, type SourceApp } from "./ExportStepsSheet"

interface SourceGroup {
  name: "passwordManagers" | "authenticators"
  /** `host` selects the icon. */
  sources: { app: SourceApp; host: string }[]
}

const SOURCE_GROUPS: SourceGroup[] = [
  {
    name: "passwordManagers",
    sources: [
      { app: "chrome", host: "google.com" },
      { app: "apple", host: "apple.com" },
      { app: "bitwarden", host: "bitwarden.com" },
      { app: "onePassword", host: "1password.com" },
      { app: "lastPass", host: "lastpass.com" },
      { app: "protonPass", host: "proton.me" },
      { app: "dashlane", host: "dashlane.com" },
      { app: "firefox", host: "firefox.com" },
      { app: "keepass", host: "keepassxc.org" },
      { app: "nordPass", host: "nordpass.com" },
      { app: "locker", host: "locker.io" },
    ],
  },
  {
    name: "authenticators",
    sources: [
      { app: "googleAuthenticator", host: "google.com" },
      { app: "aegis", host: "getaegis.app" },
      { app: "twoFas", host: "2fas.com" },
      { app: "ente", host: "ente.io" },
    ],
  },
]

interface ChooseExportViewProps {
  isPicking: boolean
  onChoose: () => void
}

export function ChooseExportView({ isPicking, onChoose }: ChooseExportViewProps): ReactElement {
  const stepsSheet = useDisclosure()
  const [selectedApp, setSelectedApp] = useState<SourceApp>("chrome")

  function showSteps(app: SourceApp): void {
    setSelectedApp(app)
    stepsSheet.open()
  }

  return (
    <Screen
      header={<Header />}
      title={t("transfer.import.title")}
      message={t("transfer.import.message")}
      footer={
        <Button label={t("transfer.import.chooseFile")} isLoading={isPicking} onPress={onChoose} />
      }
    >
      {SOURCE_GROUPS.map((group) => (
        <Card key={group.name} title={t(`transfer.import.${group.name}`)} hasTiles>
          {group.sources.map(({ app, host }) => (
            <ListRow
              key={app}
              leading={<SiteIcon host={host} name={t(`transfer.source.${app}.name`)} />}
              title={t(`transfer.source.${app}.name`)}
              onPress={() => showSteps(app)}
            />
          ))}
        </Card>
      ))}
      <ExportStepsSheet app={selectedApp} isOpen={stepsSheet.isOpen} onClose={stepsSheet.close} />
    </Screen>
  )
}

import { type ReactElement, useState } from "react"
import { StyleSheet } from "react-native"
import CircleMinus from "lucide-react-native/icons/circle-minus"

import { Card } from "@app/components/base/Card"
import { ConfirmSheet } from "@app/components/base/ConfirmSheet"
import { IconButton } from "@app/components/base/IconButton"
import { ListRow } from "@app/components/base/ListRow"
import { useDisclosure } from "@app/hooks/useDisclosure"
import { t } from "@app/i18n/translate"
import { spacing } from "@app/theme/tokens"
import type { AppPackage } from "@core/vault/model"

interface AppListProps {
  preset: "linkedApps" | "trustedBrowsers"
  apps: AppPackage[]
  onRemove: (packageName: string) => void
}

/** Android apps by package name, each of which can be removed after a confirmation. */
export function AppList({ preset, apps, onRemove }: AppListProps): ReactElement | null {
  const removeSheet = useDisclosure()
  const [selectedName, setSelectedName] = useState("")
  const appsByName = new Map(apps.map((app) => [app.packageName, app]))
  if (apps.length === 0) return null

  function confirmRemoval(packageName: string): void {
    setSelectedName(packageName)
    removeSheet.open()
  }

  return (
    <>
      <Card title={t(`autofill.${preset}.title`)}>
        {[...appsByName.values()].map(({ packageName, certificateHash }) => (
          <ListRow
            key={packageName}
            title={packageName}
            subtitle={certificateHash === null ? t("autofill.linkedApps.unverified") : undefined}
            trailing={
              <IconButton
                icon={CircleMinus}
                color="textSecondary"
                label={t("autofill.removeApp", { packageName })}
                onPress={() => confirmRemoval(packageName)}
              />
            }
            style={styles.row}
          />
        ))}
      </Card>
      <ConfirmSheet
        isOpen={removeSheet.isOpen}
        title={t(`autofill.${preset}.removeTitle`)}
        message={t(`autofill.${preset}.removeMessage`, { packageName: selectedName })}
        confirmLabel={t("autofill.remove")}
        onConfirm={() => onRemove(selectedName)}
        onClose={removeSheet.close}
      />
    </>
  )
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.xs, paddingVertical: spacing.sm } })

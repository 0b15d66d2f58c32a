import { type ReactElement, useMemo } from "react"
import { StyleSheet, View } from "react-native"
import ShieldCheck from "lucide-react-native/icons/shield-check"

import { Badge } from "@app/components/base/Badge"
import { CardList, type CardListSection } from "@app/components/base/CardList"
import { Header } from "@app/components/base/Header"
import { Screen } from "@app/components/base/Screen"
import { ScreenTitle } from "@app/components/base/ScreenTitle"
import { StateView } from "@app/components/base/StateView"
import { LoginRow } from "@app/components/vault/LoginRow"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import { spacing } from "@app/theme/tokens"
import type { AuditReport } from "@core/passwords/auditPasswords"
import type { Login } from "@core/vault/model"

import { CheckupSummary } from "./CheckupSummary"

interface Finding {
  login: Login
  category: "weak" | "reused"
}

export function CheckupResults({ report }: { report: AuditReport }): ReactElement {
  const navigation = useAppNavigation()
  const sections = useMemo(() => buildSections(report), [report])

  /** Saving returns to the login, where the user copies the new password and opens the site. */
  function openEditor(itemId: string): void {
    navigation.navigate("ItemDetail", { itemId })
    navigation.navigate("LoginEditor", { itemId })
  }

  return (
    <Screen preset="fixed" header={<Header />}>
      <CardList
        sections={sections}
        renderItem={({ login, category }) => (
          <LoginRow
            login={login}
            trailing={
              <Badge
                tone={category === "weak" ? "danger" : "warning"}
                label={t(`checkup.category.${category}`)}
              />
            }
            onPress={() => openEditor(login.id)}
          />
        )}
        header={
          <View style={styles.header}>
            <ScreenTitle title={t("checkup.title")} message={t("checkup.privacy")} />
            <CheckupSummary report={report} />
          </View>
        }
        emptyState={
          <StateView
            icon={ShieldCheck}
            title={t("checkup.healthy.title")}
            message={t("checkup.healthy.message")}
          />
        }
      />
    </Screen>
  )
}

function buildSections({ weakLogins, reusedGroups }: AuditReport): CardListSection<Finding>[] {
  return [
    {
      title: t("checkup.weakSection"),
      items: weakLogins.map((login): Finding => ({ login, category: "weak" })),
    },
    ...reusedGroups.map((group) => ({
      title: t("checkup.reusedSection", { count: group.length }),
      items: group.map((login): Finding => ({ login, category: "reused" })),
    })),
  ]
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
})

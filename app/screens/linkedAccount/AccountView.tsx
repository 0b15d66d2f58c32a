import { StyleSheet, View } from "react-native"
import Link from "lucide-react-native/icons/link"
import type { ReactElement } from "react"

import { Card } from "@app/components/base/Card"
import { Header } from "@app/components/base/Header"
import { IconTile } from "@app/components/base/IconTile"
import { ListRow } from "@app/components/base/ListRow"
import { Screen } from "@app/components/base/Screen"
import { Text } from "@app/components/base/Text"
import { t } from "@app/i18n/translate"
import { useServices } from "@app/services/ServicesContext"
import { spacing } from "@app/theme/tokens"
import { formatTimeAgo } from "@app/utils/formatTimeAgo"
import type { LinkedAccount } from "@core/vault/model"

import { RecentApprovals } from "./RecentApprovals"
import { UnlinkRow } from "./UnlinkRow"

export function AccountView({ account }: { account: LinkedAccount }): ReactElement {
  const { clock } = useServices()
  return (
    <Screen header={<Header />} title={t("linkedAccount.title")}>
      <Card>
        <View style={styles.summary}>
          <ListRow
            leading={<IconTile icon={Link} size={48} />}
            title={account.handle}
            subtitle={t("linkedAccount.linkedAt", { time: formatTimeAgo(account.linkedAt, clock) })}
          />
          <Text preset="secondary" style={styles.hint}>
            {t("linkedAccount.backupHint")}
          </Text>
        </View>
      </Card>
      <RecentApprovals account={account} />
      <Card>
        <UnlinkRow account={account} />
      </Card>
    </Screen>
  )
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  hint: { paddingHorizontal: spacing.lg },
})

import { StyleSheet, View } from "react-native"
import { useQuery } from "@tanstack/react-query"
import type { LucideIcon } from "lucide-react-native"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import type { ReactElement, ReactNode } from "react"

import { Button } from "@app/components/base/Button"
import { Card } from "@app/components/base/Card"
import { IconTile } from "@app/components/base/IconTile"
import { Spinner } from "@app/components/base/Spinner"
import { Text } from "@app/components/base/Text"
import { describeFailure } from "@app/components/relay/describeFailure"
import { useRelay } from "@app/components/relay/RelayProvider"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import { getRelayFailure, unwrapResult } from "@app/services/relay/RelayError"
import { spacing, type Tone } from "@app/theme/tokens"
import type { LinkedAccount } from "@core/vault/model"

import { ApprovalRow } from "./ApprovalRow"

export function RecentApprovals({ account }: { account: LinkedAccount }): ReactElement {
  const { client } = useRelay()
  const navigation = useAppNavigation()
  const { data, error, refetch } = useQuery({
    queryKey: ["approvals", account.accountId],
    queryFn: () => client.listApprovals(account.accessToken).then(unwrapResult),
  })

  function renderContent(): ReactNode {
    if (error) {
      const { isTransient, ...description } = describeFailure(getRelayFailure(error))
      const retryAction = { label: t("common.tryAgain"), onPress: () => void refetch() }
      return <CardState {...description} action={isTransient ? retryAction : undefined} />
    }
    if (!data) {
      return (
        <View style={styles.state}>
          <Spinner />
        </View>
      )
    }
    if (data.approvals.length === 0) {
      return (
        <CardState
          icon={ShieldCheck}
          tone="primary"
          title={t("linkedAccount.approvals.emptyTitle")}
          message={t("linkedAccount.approvals.emptyMessage")}
          action={{
            label: t("linkedAccount.approvals.scan"),
            onPress: () => navigation.replace("Scanner"),
          }}
        />
      )
    }
    return data.approvals.map((approval) => <ApprovalRow key={approval.id} approval={approval} />)
  }

  return (
    <Card title={t("linkedAccount.approvals.title")} hasTiles>
      {renderContent()}
    </Card>
  )
}

interface CardStateProps {
  icon: LucideIcon
  tone: Tone
  title: string
  message: string
  action?: { label: string; onPress: () => void }
}

function CardState({ icon, tone, title, message, action }: CardStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={48} />
      <View aria-live="polite" style={styles.text}>
        <Text weight="semibold" isCentered>
          {title}
        </Text>
        <Text preset="secondary" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button preset="tonal" isCompact {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  state: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    minHeight: 200,
    padding: spacing.xl,
  },
  text: { gap: spacing.xxs },
})

import { StyleSheet, View } from "react-native"
import LockOpen from "lucide-react-native/icons/lock-open"
import type { ReactElement } from "react"

import { Badge } from "@app/components/base/Badge"
import { Text } from "@app/components/base/Text"
import { OriginText } from "@app/components/vault/OriginText"
import { SiteIcon } from "@app/components/vault/SiteIcon"
import { useIsShortWindow } from "@app/hooks/useIsShortWindow"
import { t } from "@app/i18n/translate"
import { spacing } from "@app/theme/tokens"
import { getRegistrableDomain } from "@core/matching/domains"
import type { WebOrigin } from "@core/matching/parseOrigin"

export function SiteHeading({ lead, site }: { lead: string; site: WebOrigin }): ReactElement {
  const hasIcon = !useIsShortWindow()
  return (
    <View style={styles.heading}>
      {hasIcon && (
        <SiteIcon host={site.host} name={getRegistrableDomain(site.host) ?? site.host} size={80} />
      )}
      <View style={styles.text}>
        <Text preset="secondary" isCentered>
          {lead}
        </Text>
        <OriginText origin={site.origin} />
      </View>
      {!site.isSecure && (
        <Badge label={t("crossDevice.insecure.badge")} tone="danger" icon={LockOpen} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
  text: { alignSelf: "stretch" },
})

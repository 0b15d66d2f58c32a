import { type ReactElement, useMemo, useState } from "react"
import { StyleSheet, View } from "react-native"
import Globe from "lucide-react-native/icons/globe"
import SearchX from "lucide-react-native/icons/search-x"
import Timer from "lucide-react-native/icons/timer"
import { observer } from "mobx-react-lite"

import { Badge } from "@app/components/base/Badge"
import { CardList, type CardListSection } from "@app/components/base/CardList"
import { IconTile } from "@app/components/base/IconTile"
import { SearchField } from "@app/components/base/SearchField"
import { StateView } from "@app/components/base/StateView"
import { Text } from "@app/components/base/Text"
import { LoginRow } from "@app/components/vault/LoginRow"
import { t } from "@app/i18n/translate"
import { useVaultStore } from "@app/stores/storeContexts"
import { spacing } from "@app/theme/tokens"
import { isSameTotp } from "@core/totp/isSameTotp"
import { suggestLogins } from "@core/totp/suggestLogins"
import { isLogin } from "@core/vault/items"
import type { Login, TotpSecret } from "@core/vault/model"
import { type SearchEntry, searchItems } from "@core/vault/search/searchIndex"

interface LoginPickerProps {
  totp: TotpSecret
  onSelect: (login: Login) => void
}

export const LoginPicker = observer(function LoginPicker(props: LoginPickerProps): ReactElement {
  const { totp, onSelect } = props
  const { items, searchIndex } = useVaultStore()
  const [query, setQuery] = useState("")
  const sections = useMemo(
    () => buildSections(searchIndex, totp, query),
    [searchIndex, totp, query]
  )
  const hasLogins = items.some(isLogin)

  function renderBadge(login: Login): ReactElement | undefined {
    if (!login.totp) return undefined
    if (isSameTotp(totp, login.totp)) {
      return <Badge tone="primary" label={t("authenticator.picker.hasThisCode")} />
    }
    return <Badge tone="info" label={t("authenticator.picker.hasCode")} />
  }

  return (
    <CardList
      sections={sections}
      renderItem={(login) => (
        <LoginRow login={login} trailing={renderBadge(login)} onPress={() => onSelect(login)} />
      )}
      header={
        <View style={styles.header}>
          <View style={styles.account}>
            <IconTile icon={Timer} tone="info" size={60} />
            <View style={styles.accountText}>
              <Text preset="heading" role="heading" numberOfLines={2}>
                {totp.issuer || t("authenticator.untitled")}
              </Text>
              {totp.label !== "" && (
                <Text preset="secondary" numberOfLines={2}>
                  {totp.label}
                </Text>
              )}
            </View>
          </View>
          {hasLogins && (
            <>
              <Text color="textSecondary" style={styles.message}>
                {t("authenticator.picker.message")}
              </Text>
              <SearchField
                value={query}
                onChangeText={setQuery}
                placeholder={t("authenticator.picker.search")}
              />
            </>
          )}
        </View>
      }
      emptyState={
        <StateView
          icon={hasLogins ? SearchX : Globe}
          title={t(hasLogins ? "vault.noResults.title" : "vault.emptyFilter.logins.title")}
          message={t("authenticator.picker.noLogins")}
        />
      }
    />
  )
})

function buildSections(
  index: readonly SearchEntry[],
  totp: TotpSecret,
  query: string
): CardListSection<Login>[] {
  const logins = searchItems(index, query).filter(isLogin)
  if (query.trim() !== "") return [{ title: t("vault.section.results"), items: logins }]

  const suggestedLogins = new Set(suggestLogins(index, totp))
  return [
    { title: t("authenticator.picker.suggested"), items: [...suggestedLogins] },
    {
      title: t(suggestedLogins.size > 0 ? "authenticator.picker.others" : "vault.section.logins"),
      items: logins.filter((login) => !suggestedLogins.has(login)),
    },
  ]
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  account: { flexDirection: "row", alignItems: "center", gap: spacing.lg, padding: spacing.xs },
  accountText: { flex: 1 },
  message: { paddingHorizontal: spacing.xs },
})

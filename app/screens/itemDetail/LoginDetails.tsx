import type { ReactElement } from "react"

import { Card } from "@app/components/base/Card"
import { ValueRow } from "@app/components/base/ValueRow"
import { CopyButton } from "@app/components/vault/CopyButton"
import { StrengthBadge } from "@app/components/vault/PasswordStrength"
import { TotpRow } from "@app/components/vault/TotpRow"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import { AddTotpRow } from "@app/screens/authenticator/AddTotpRow"
import type { Login } from "@core/vault/model"

import { AttachedPasskeys } from "./AttachedPasskeys"
import { SecretRow } from "./SecretRow"
import { WebsiteRow } from "./WebsiteRow"

export function LoginDetails({ login }: { login: Login }): ReactElement {
  const { username, password, totp, websites, notes } = login
  const navigation = useAppNavigation()
  return (
    <>
      <Card>
        {username !== "" && (
          <ValueRow label={t("item.username")} value={username}>
            <CopyButton name={t("item.username")} text={username} isSecret={false} />
          </ValueRow>
        )}
        {password !== "" && (
          <SecretRow
            name={t("item.password")}
            secret={password}
            badge={<StrengthBadge password={password} />}
          />
        )}
        {totp ? (
          <TotpRow totp={totp} showsNextCode />
        ) : (
          <AddTotpRow
            onPress={() => navigation.navigate("TotpScanner", { kind: "login", itemId: login.id })}
          />
        )}
      </Card>
      <AttachedPasskeys loginId={login.id} />
      {websites.length > 0 && (
        <Card title={t("item.websites")}>
          {websites.map((website) => (
            <WebsiteRow key={website} website={website} />
          ))}
        </Card>
      )}
      {notes !== "" && (
        <Card>
          <ValueRow label={t("item.notes")} value={notes}>
            <CopyButton name={t("item.notes")} text={notes} isSecret />
          </ValueRow>
        </Card>
      )}
    </>
  )
}

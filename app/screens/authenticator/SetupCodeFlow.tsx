import { type ReactElement, useState } from "react"
import Plus from "lucide-react-native/icons/plus"

import { Button } from "@app/components/base/Button"
import { ConfirmSheet } from "@app/components/base/ConfirmSheet"
import { Header } from "@app/components/base/Header"
import { Screen } from "@app/components/base/Screen"
import { useDisclosure } from "@app/hooks/useDisclosure"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import { useServices } from "@app/services/ServicesContext"
import { generateUuid } from "@core/crypto/uuid"
import { isSameTotp } from "@core/totp/isSameTotp"
import type { Login, TotpSecret } from "@core/vault/model"

import { LoginPicker } from "./LoginPicker"
import { useSaveTotp } from "./useSaveTotp"

/**
 * Asks which login a setup code belongs to. It shows no one-time code, so 2FA cannot be turned on
 * at the site before the secret is stored.
 */
export function SetupCodeFlow({ totp }: { totp: TotpSecret }): ReactElement {
  const navigation = useAppNavigation()
  const { crypto } = useServices()
  const saveTotp = useSaveTotp()
  const replaceSheet = useDisclosure()
  const [newLoginId] = useState(() => generateUuid(crypto))
  const [selectedLogin, setSelectedLogin] = useState<Login | null>(null)

  function openLogin(itemId: string): void {
    navigation.replace("ItemDetail", { itemId })
  }

  function saveToLogin(itemId: string): void {
    if (saveTotp(itemId, totp)) openLogin(itemId)
  }

  function selectLogin(login: Login): void {
    if (!login.totp) return saveToLogin(login.id)
    if (isSameTotp(totp, login.totp)) return openLogin(login.id)
    setSelectedLogin(login)
    replaceSheet.open()
  }

  return (
    <>
      <Screen
        preset="fixed"
        header={<Header preset="close" title={t("authenticator.add")} />}
        footer={
          <Button
            preset="tonal"
            icon={Plus}
            label={t("authenticator.picker.create")}
            onPress={() => saveToLogin(newLoginId)}
          />
        }
      >
        <LoginPicker totp={totp} onSelect={selectLogin} />
      </Screen>
      {selectedLogin && (
        <ConfirmSheet
          isOpen={replaceSheet.isOpen}
          onClose={replaceSheet.close}
          title={t("authenticator.replace.namedTitle", { title: selectedLogin.title })}
          message={t("authenticator.replace.message")}
          confirmLabel={t("authenticator.replace.confirm")}
          onConfirm={() => saveToLogin(selectedLogin.id)}
        />
      )}
    </>
  )
}

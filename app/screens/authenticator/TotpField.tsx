import { type ReactElement, useState } from "react"
import CircleMinus from "lucide-react-native/icons/circle-minus"
import Timer from "lucide-react-native/icons/timer"

import { Button } from "@app/components/base/Button"
import { Card } from "@app/components/base/Card"
import { IconButton } from "@app/components/base/IconButton"
import { IconTile } from "@app/components/base/IconTile"
import { ListRow } from "@app/components/base/ListRow"
import { SecretField } from "@app/components/base/SecretField"
import { Sheet } from "@app/components/base/Sheet"
import { TotpRow } from "@app/components/vault/TotpRow"
import { useDisclosure } from "@app/hooks/useDisclosure"
import { t } from "@app/i18n/translate"
import { parseTotpInput } from "@core/totp/parseTotpInput"
import type { TotpSecret } from "@core/vault/model"

interface TotpFieldProps {
  totp: TotpSecret | null
  onChange: (totp: TotpSecret | null) => void
}

/** The 2FA part of the login editor. */
export function TotpField({ totp, onChange }: TotpFieldProps): ReactElement {
  const sheet = useDisclosure()
  return (
    <>
      <Card>
        {totp ? (
          <TotpRow totp={totp}>
            <IconButton
              icon={CircleMinus}
              color="textSecondary"
              label={t("authenticator.remove")}
              onPress={() => onChange(null)}
            />
          </TotpRow>
        ) : (
          <ListRow
            leading={<IconTile icon={Timer} tone="info" />}
            title={t("authenticator.add")}
            subtitle={t("authenticator.addHint")}
            onPress={sheet.open}
          />
        )}
      </Card>
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t("authenticator.add")}>
        <SecretForm
          onSubmit={(nextTotp) => {
            onChange(nextTotp)
            sheet.close()
          }}
        />
      </Sheet>
    </>
  )
}

function SecretForm({ onSubmit }: { onSubmit: (totp: TotpSecret) => void }): ReactElement {
  const [input, setInput] = useState("")
  const [error, setError] = useState<string>()

  function submitInput(): void {
    const result = parseTotpInput(input)
    if (result.kind === "ok") onSubmit(result.totp)
    else setError(t(`authenticator.error.${result.kind}`))
  }

  return (
    <>
      <SecretField
        label={t("authenticator.secret")}
        hint={t("authenticator.secretHint")}
        error={error}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={submitInput}
        autoFocus
      />
      <Button label={t("authenticator.useSecret")} onPress={submitInput} />
    </>
  )
}

import { type ReactElement, useEffect, useId } from "react"
import { Keyboard, StyleSheet } from "react-native"
import CircleMinus from "lucide-react-native/icons/circle-minus"
import Timer from "lucide-react-native/icons/timer"
import { useFormState } from "react-hook-form"

import { Card } from "@app/components/base/Card"
import { ConfirmSheet } from "@app/components/base/ConfirmSheet"
import { IconButton } from "@app/components/base/IconButton"
import { IconTile } from "@app/components/base/IconTile"
import { ListRow } from "@app/components/base/ListRow"
import { TotpRow } from "@app/components/vault/TotpRow"
import { useDisclosure } from "@app/hooks/useDisclosure"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import { useSetupCodes } from "@app/stores/storeContexts"
import { spacing } from "@app/theme/tokens"
import type { TotpSecret } from "@core/vault/model"

import { AddTotpRow } from "./AddTotpRow"

interface TotpFieldProps {
  totp: TotpSecret | null
  onChange: (totp: TotpSecret | null) => void
}

/** The 2FA part of the login editor. A scanned secret changes only the form. */
export function TotpField({ totp, onChange }: TotpFieldProps): ReactElement {
  const navigation = useAppNavigation()
  const setupCodes = useSetupCodes()
  const replaceSheet = useDisclosure()
  const fieldId = useId()
  const { dirtyFields } = useFormState<Pick<TotpFieldProps, "totp">>()

  useEffect(() => setupCodes.registerField(fieldId, onChange), [setupCodes, fieldId, onChange])

  function openScanner(): void {
    Keyboard.dismiss()
    navigation.navigate("TotpScanner", { kind: "editor", fieldId })
  }

  if (!totp) {
    return (
      <Card>
        <AddTotpRow onPress={openScanner} />
      </Card>
    )
  }

  const removeButton = (
    <IconButton
      icon={CircleMinus}
      color="textSecondary"
      label={t("authenticator.remove")}
      onPress={() => onChange(null)}
    />
  )

  // With a code, the user could turn on 2FA at the site while the secret is only in memory.
  if (dirtyFields.totp) {
    return (
      <Card>
        <ListRow
          leading={<IconTile icon={Timer} tone="warning" />}
          title={t("authenticator.unsaved.title")}
          subtitle={t("authenticator.unsaved.message")}
          trailing={removeButton}
          style={styles.unsavedRow}
        />
      </Card>
    )
  }

  return (
    <>
      <Card>
        <TotpRow totp={totp}>{removeButton}</TotpRow>
        <ListRow title={t("authenticator.replace.action")} onPress={replaceSheet.open} />
      </Card>
      <ConfirmSheet
        isOpen={replaceSheet.isOpen}
        onClose={replaceSheet.close}
        title={t("authenticator.replace.title")}
        message={t("authenticator.replace.message")}
        confirmLabel={t("authenticator.replace.confirm")}
        onConfirm={openScanner}
      />
    </>
  )
}

const styles = StyleSheet.create({ unsavedRow: { paddingRight: spacing.xs } })

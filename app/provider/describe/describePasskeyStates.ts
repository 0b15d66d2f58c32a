import { t } from "@app/i18n/translate"
import type { StateOf } from "@core/provider/FlowState"

import { describeRequesterDetail } from "./describeRequester"
import { describeSearchRow } from "./describeRows"
import { describeCloseButton } from "./describeVaultStates"
import { listButtons, type SheetContent, type SheetContext } from "./SheetContent"

const PASSKEY_ICON = { name: "passkey", tone: "passkey" } as const

export function describeSavePasskey(
  state: StateOf<"savePasskey">,
  { sensor }: SheetContext
): SheetContent {
  const [changeButton] = listButtons({
    id: "changeLogin",
    label: t("provider.passkey.change"),
    preset: "secondary",
    run: state.changeLogin,
  })
  const details: SheetContent["details"] = [
    { label: t("provider.labels.account"), value: state.userName },
  ]
  if (state.login || changeButton) {
    const value = state.login?.title ?? t("provider.passkey.noLogin")
    details.push({ label: t("provider.labels.saveWith"), value, button: changeButton })
  }

  return {
    icon: PASSKEY_ICON,
    title: t("provider.passkey.saveTitle", { rpId: state.rpId }),
    message: t("provider.passkey.saveMessage", { sensor: t(`lock.sensor.${sensor}`) }),
    details,
    notice: state.hasEarlierPasskey
      ? { tone: "info", text: t("provider.passkey.keepsEarlier") }
      : undefined,
    buttons: [
      { id: "save", label: t("provider.passkey.save"), preset: "primary", run: state.save },
    ],
  }
}

export function describeChoosePasskeyLogin({
  logins,
  choose,
}: StateOf<"choosePasskeyLogin">): SheetContent {
  return {
    title: t("provider.passkey.chooseLogin"),
    rows: [
      ...logins.map((login) => describeSearchRow(login, () => choose(login))),
      {
        id: "noLogin",
        title: t("provider.passkey.noLogin"),
        subtitle: t("provider.passkey.noLoginMessage"),
        icon: PASSKEY_ICON,
        run: () => choose(null),
      },
    ],
  }
}

export function describePasskeyUnavailable(
  { reason, rpId }: StateOf<"passkeyUnavailable">,
  context: SheetContext
): SheetContent {
  return {
    icon: reason === "alreadySaved" ? { name: "check", tone: "primary" } : PASSKEY_ICON,
    title: t(`provider.passkey.${reason}.title`, { rpId }),
    message: t(`provider.passkey.${reason}.message`),
    buttons: [describeCloseButton(context)],
  }
}

export function describeCallerRefused(
  { requester, rpId }: StateOf<"callerRefused">,
  context: SheetContext
): SheetContent {
  return {
    icon: { name: "blocked", tone: "danger" },
    title: t("provider.refused.title"),
    message: t("provider.refused.message"),
    details: [
      describeRequesterDetail(requester),
      { label: t("provider.labels.passkeyFor"), value: rpId },
    ],
    buttons: [describeCloseButton(context)],
  }
}

export function describeSiteUnreachable({
  requester,
  rpId,
  retry,
}: StateOf<"siteUnreachable">): SheetContent {
  return {
    icon: { name: "offline", tone: "warning" },
    title: t("provider.unreachable.title", { rpId }),
    message: t("provider.unreachable.message"),
    details: [describeRequesterDetail(requester)],
    buttons: [{ id: "retry", label: t("common.tryAgain"), preset: "primary", run: retry }],
  }
}

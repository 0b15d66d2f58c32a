import { t } from "@app/i18n/translate"
import type { StateOf } from "@core/provider/FlowState"

import type { SheetIconName } from "../SheetView"
import type { ContentButton, SheetContent, SheetContext } from "./SheetContent"

export function describeCloseButton({ close }: SheetContext): ContentButton {
  return { id: "close", label: t("common.close"), preset: "secondary", run: close }
}

export function describeOpening(context: SheetContext): SheetContent {
  return { icon: { name: getSensorIcon(context), tone: "primary" }, title: t("provider.opening") }
}

export function describeUnlockFailed(
  { failure, unlock }: StateOf<"unlockFailed">,
  context: SheetContext
): SheetContent {
  const heading = {
    icon: { name: "lock", tone: "warning" },
    title: t("lock.unlock.title"),
  } as const
  const screenLockAction = {
    id: "useScreenLock",
    label: t("lock.unlock.useScreenLock"),
    run: () => unlock("deviceCredential"),
  }
  if (failure === "keyInvalidated" || failure === "lockedOut") {
    const messageKey =
      failure === "lockedOut" ? "lock.unlock.lockedOut" : "lock.keyInvalidated.recoverableMessage"
    return {
      ...heading,
      message: t(messageKey),
      buttons: [{ ...screenLockAction, preset: "primary" }],
    }
  }
  return {
    ...heading,
    message: t("lock.unlock.failed"),
    buttons: [
      { ...screenLockAction, preset: "secondary" },
      {
        id: "unlock",
        label: t("lock.unlock.action"),
        preset: "primary",
        icon: getSensorIcon(context),
        run: () => unlock("biometric"),
      },
    ],
  }
}

export function describeVaultUnavailable(
  { reason }: StateOf<"vaultUnavailable">,
  context: SheetContext
): SheetContent {
  const buttons = [describeCloseButton(context)]
  if (reason === "noVault" || reason === "newerFormat") {
    const key = reason === "noVault" ? "provider.noVault" : "lock.newerFormat"
    const icon = { name: "lock", tone: "info" } as const
    return { icon, title: t(`${key}.title`), message: t(`${key}.message`), buttons }
  }

  const key = reason === "keyLost" ? "lock.keyInvalidated" : "lock.corrupted"
  return {
    icon: { name: "warning", tone: "danger" },
    title: t(`${key}.title`),
    message: t(`${key}.message`),
    notice: { tone: "info", text: t("provider.openApp") },
    buttons,
  }
}

export function describeEnabled({ finish }: StateOf<"enabled">): SheetContent {
  return {
    icon: { name: "check", tone: "primary" },
    title: t("provider.enabled.title"),
    message: t("provider.enabled.message"),
    buttons: [{ id: "done", label: t("common.done"), preset: "primary", run: finish }],
  }
}

function getSensorIcon({ sensor }: SheetContext): SheetIconName {
  return sensor === "faceId" || sensor === "face" ? "face" : "fingerprint"
}

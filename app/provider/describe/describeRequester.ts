import { t } from "@app/i18n/translate"
import { getAppName } from "@core/provider/callers/apps"
import { isInsecure, type Requester } from "@core/provider/callers/Requester"
import type { CallingApp } from "@core/provider/CredentialRequest"

import type { SheetDetail, SheetView } from "../SheetView"

/** Returns the name for a title, or null when no site was named. */
export function getRequesterName(requester: Requester): string | null {
  if (requester.kind === "unknown") return null
  return requester.kind === "app" ? getAppName(requester.app) : requester.origin.host
}

/** An app chooses its own label, so its package name always goes with it. */
export function formatApp(app: CallingApp): string {
  const { packageName } = app
  const name = getAppName(app)
  return name === packageName ? name : t("provider.requester.app", { name, packageName })
}

export function describeRequesterStatus(requester: Requester): SheetView["status"] {
  const warningIcon = { name: "warning", tone: "warning" } as const
  switch (requester.kind) {
    case "site": {
      if (isInsecure(requester)) {
        return { icon: warningIcon, text: t("provider.requester.insecure") }
      }
      const name = requester.browser ? getAppName(requester.browser) : t("provider.requester.ios")
      const text = t("provider.requester.confirmedBy", { name })
      return { icon: { name: "verified", tone: "primary" }, text }
    }
    case "app":
      return { icon: { name: "app", tone: "info" }, text: requester.app.packageName }
    case "webView": {
      const text = t("provider.requester.shownIn", { app: formatApp(requester.app) })
      return { icon: warningIcon, text }
    }
    case "unknown":
      return { icon: warningIcon, text: t("provider.requester.notNamed") }
  }
}

export function describeRequesterDetail(requester: Requester): Omit<SheetDetail, "button"> {
  return { label: t("provider.labels.requestedBy"), value: formatRequester(requester) }
}

function formatRequester(requester: Requester): string {
  switch (requester.kind) {
    case "site":
      return requester.origin.origin
    case "app":
      return formatApp(requester.app)
    case "webView": {
      const { origin } = requester.origin
      return t("provider.requester.webView", { origin, app: formatApp(requester.app) })
    }
    case "unknown":
      return t("provider.requester.unknown")
  }
}

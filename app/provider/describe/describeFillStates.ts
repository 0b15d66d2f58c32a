import { t } from "@app/i18n/translate"
import { getAppName } from "@core/provider/callers/apps"
import { isInsecure } from "@core/provider/callers/Requester"
import type { StateOf, TextKind } from "@core/provider/FlowState"

import type { SheetIcon } from "../SheetView"
import {
  describeRequesterDetail,
  describeRequesterStatus,
  formatApp,
  getRequesterName,
} from "./describeRequester"
import { describeAccountRow, describePasskeyRow, describeSearchRow } from "./describeRows"
import { listButtons, type SheetContent, type SheetContext } from "./SheetContent"

const TEXT_ICONS: Record<TextKind, SheetIcon> = {
  username: { name: "user", tone: "primary" },
  password: { name: "password", tone: "warning" },
  code: { name: "code", tone: "info" },
}

export function describeChooseAccount(
  state: StateOf<"chooseAccount">,
  context: SheetContext
): SheetContent {
  const preset = "secondary"
  return {
    ...describeAccountsHeading(state),
    rows: state.accounts.map(({ item, choose }) =>
      item.type === "login"
        ? describeAccountRow(item, choose)
        : describePasskeyRow(item, choose, context)
    ),
    buttons: listButtons(
      {
        id: "search",
        label: t("provider.accounts.search"),
        icon: "search",
        preset,
        run: state.search,
      },
      { id: "newLogin", label: t("editor.newLogin"), icon: "add", preset, run: state.createLogin }
    ),
  }
}

function describeAccountsHeading({
  requester,
  purpose,
  accounts,
}: StateOf<"chooseAccount">): SheetContent {
  const name = getRequesterName(requester)
  const status = describeRequesterStatus(requester)
  const icon = { name: "search", tone: "primary" } as const
  if (name === null) {
    const title = t("provider.accounts.titleWithoutName")
    return { icon, title, status, message: t("provider.accounts.noSiteMessage") }
  }
  if (accounts.length > 0) {
    return { title: t(`provider.accounts.title.${purpose}`, { name }), status }
  }

  const titleKey = purpose === "code" ? "provider.accounts.emptyCodes" : "provider.accounts.empty"
  const title = t(titleKey, { name })
  // A phishing site also ends here, so it gets neither a confirmation mark nor advice to search.
  return requester.kind === "site"
    ? { icon, title, message: t("provider.accounts.emptySiteMessage") }
    : { icon, title, status, message: t("provider.accounts.emptyMessage") }
}

export function describeSearch(state: StateOf<"search">): SheetContent {
  const label = t("provider.search.placeholder")
  return {
    title: t("provider.accounts.search"),
    fields: [{ name: "query", label, value: state.query, edit: state.setQuery }],
    rows: state.logins.map((login) => describeSearchRow(login, () => state.choose(login))),
    footnote: describeResultCount(state),
  }
}

function describeResultCount({ query, logins, matchCount }: StateOf<"search">): string | undefined {
  if (matchCount === 0) return t(query ? "provider.search.noResults" : "provider.search.noLogins")
  if (matchCount === logins.length) return undefined
  return t("provider.search.more", { shownCount: logins.length, matchCount })
}

export function describeConfirmFill(state: StateOf<"confirmFill">): SheetContent {
  const { requester, login } = state
  const savedNames = [...login.websites, ...login.appPackages.map((app) => app.packageName)]
  const mismatchKind = requester.kind === "webView" ? "webView" : "mismatch"
  const notice = describeRisk(state)
  return {
    icon: { name: "warning", tone: "warning" },
    title: t("provider.confirmFill.title"),
    message: state.isMatch ? undefined : t(`provider.confirmFill.${mismatchKind}`),
    details: [
      describeRequesterDetail(requester),
      {
        label: t("provider.labels.savedFor", { title: login.title }),
        value: savedNames.join(", ") || t("provider.confirmFill.noWebsite"),
      },
    ],
    rows: state.trustBrowser && [
      {
        id: "trustBrowser",
        title: t("provider.confirmFill.trustBrowser"),
        subtitle: t("provider.confirmFill.trustBrowserMessage"),
        icon: { name: "app", tone: "info" },
        run: state.trustBrowser,
      },
    ],
    notice,
    buttons: listButtons(
      {
        id: "fillAndRemember",
        label: t("provider.confirmFill.remember"),
        preset: "secondary",
        run: state.fillAndRemember,
      },
      {
        id: "fillOnce",
        label: t("provider.confirmFill.once"),
        preset: notice ? "secondary" : "primary",
        run: state.fillOnce,
      }
    ),
  }
}

function describeRisk(
  state: StateOf<"confirmFill"> | StateOf<"trustBrowser">
): SheetContent["notice"] {
  if (state.hasUnexpectedCertificate) {
    return { tone: "danger", text: t("provider.requester.unexpectedCertificate") }
  }
  if (state.kind === "confirmFill" && isInsecure(state.requester)) {
    return { tone: "danger", text: t("provider.confirmFill.insecure") }
  }
  return undefined
}

export function describeTrustBrowser(
  state: StateOf<"trustBrowser">,
  { close }: SheetContext
): SheetContent {
  const { app, origin, trust } = state
  return {
    icon: { name: "warning", tone: "warning" },
    title: t("provider.trustBrowser.title", { name: getAppName(app) }),
    message: t("provider.trustBrowser.message"),
    details: [
      { label: t("provider.labels.app"), value: formatApp(app) },
      { label: t("provider.labels.claimedSite"), value: origin.origin },
    ],
    notice: describeRisk(state),
    buttons: [
      { id: "trust", label: t("provider.trustBrowser.confirm"), preset: "secondary", run: trust },
      { id: "close", label: t("provider.trustBrowser.refuse"), preset: "primary", run: close },
    ],
  }
}

export function describeChooseText({
  login,
  textKinds,
  choose,
}: StateOf<"chooseText">): SheetContent {
  return {
    title: login.title,
    message: t("provider.chooseText.message"),
    rows: textKinds.map((textKind) => ({
      id: textKind,
      title: t(`item.${textKind}`),
      subtitle: textKind === "username" ? login.username : t("provider.chooseText.hidden"),
      icon: TEXT_ICONS[textKind],
      run: () => choose(textKind),
    })),
  }
}

import { t } from "@app/i18n/translate"
import type { LoginDraft, StateOf } from "@core/provider/FlowState"
import { getAccountName } from "@core/vault/accounts"

import {
  describeRequesterDetail,
  describeRequesterStatus,
  getRequesterName,
} from "./describeRequester"
import { type ContentField, listButtons, type SheetContent } from "./SheetContent"

export function describeNewLogin(state: StateOf<"newLogin">): SheetContent {
  function describeField(name: keyof LoginDraft, label: string, error?: string): ContentField {
    return {
      name,
      label,
      value: state.draft[name],
      error: state.missingFields.includes(name) ? error : undefined,
      edit: (value) => state.edit({ [name]: value }),
    }
  }

  const label = t(state.isGenerated ? "provider.newLogin.saveAndFill" : "provider.newLogin.save")
  return {
    title: getNewLoginTitle(state),
    status: describeRequesterStatus(state.requester),
    fields: [
      describeField("title", t("editor.title"), t("editor.titleRequired")),
      describeField("username", t("item.username")),
      describeField("password", t("item.password"), t("provider.newLogin.passwordRequired")),
    ],
    footnote: state.isGenerated ? t("provider.newLogin.generated") : undefined,
    buttons: [{ id: "save", label, preset: "primary", run: state.save }],
  }
}

function getNewLoginTitle({ requester, isGenerated }: StateOf<"newLogin">): string {
  const name = getRequesterName(requester)
  if (name === null) return t(isGenerated ? "editor.newLogin" : "provider.newLogin.saveTitle")
  return t(isGenerated ? "provider.newLogin.title" : "provider.newLogin.saveTitleFor", { name })
}

export function describeConfirmDiscard({
  keepEditing,
  discard,
}: StateOf<"confirmDiscard">): SheetContent {
  return {
    title: t("provider.discard.title"),
    message: t("provider.discard.message"),
    buttons: [
      { id: "discard", label: t("editor.discard.confirm"), preset: "secondary", run: discard },
      { id: "keepEditing", label: t("editor.discard.cancel"), preset: "primary", run: keepEditing },
    ],
  }
}

export function describeSaveFailed({ retry }: StateOf<"saveFailed">): SheetContent {
  return {
    icon: { name: "warning", tone: "danger" },
    title: t("provider.saveFailed"),
    message: t("common.saveFailed"),
    buttons: [{ id: "retry", label: t("common.tryAgain"), preset: "primary", run: retry }],
  }
}

export function describeUpdateLogin(state: StateOf<"updateLogin">): SheetContent {
  const { title } = state.login
  return {
    icon: { name: "password", tone: "primary" },
    title: t("provider.updateLogin.title", { title }),
    message: t(`provider.updateLogin.${state.isGenerated ? "generatedMessage" : "message"}`),
    details: [
      { label: t("provider.labels.account"), value: getAccountName(state.login) },
      describeRequesterDetail(state.requester),
    ],
    buttons: listButtons(
      {
        id: "saveAsNew",
        label: t("provider.updateLogin.saveAsNew"),
        preset: "secondary",
        run: state.saveAsNew,
      },
      {
        id: "update",
        label: t("provider.updateLogin.confirm"),
        preset: "primary",
        run: state.update,
      }
    ),
  }
}

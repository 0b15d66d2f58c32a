import { resolveSiteIcon } from "@app/components/vault/resolveSiteIcon"
import { t } from "@app/i18n/translate"
import type {
  SheetButton,
  SheetDetail,
  SheetField,
  SheetRow,
  SheetTone,
  SheetView,
} from "@app/provider/SheetView"

import { getSiteImageName } from "./getSiteImageName"

interface SiteIcon {
  /** An image of the asset catalog. Without it, the monogram is drawn. */
  imageName?: string
  monogram: string
  tone: SheetTone
}

/** The text of the controls that SwiftUI draws in every state. */
interface SheetLabels {
  appName: string
  back: string
  close: string
  loading: string
  clearSearch: string
  showPassword: string
  hidePassword: string
}

/** A `SheetView` with what React components look up themselves. Swift decodes it. */
export interface IosSheetView extends SheetView {
  details: SheetDetail[]
  fields: SheetField[]
  rows: (Omit<SheetRow, "site"> & { siteIcon?: SiteIcon })[]
  buttons: SheetButton[]
  labels: SheetLabels
}

export function buildIosSheetView(view: SheetView): IosSheetView {
  const { details = [], fields = [], rows = [], buttons = [] } = view
  const passwordLabel = fields.find((field) => field.name === "password")?.label ?? ""
  return {
    ...view,
    details,
    fields,
    rows: rows.map(({ site, ...row }) => ({ ...row, siteIcon: site && buildSiteIcon(site) })),
    buttons,
    labels: {
      appName: t("common.appName"),
      back: t("common.back"),
      close: t("common.close"),
      loading: t("common.loading"),
      clearSearch: t("common.clearSearch"),
      showPassword: t("common.show", { name: passwordLabel }),
      hidePassword: t("common.hide", { name: passwordLabel }),
    },
  }
}

function buildSiteIcon({ title, websites }: NonNullable<SheetRow["site"]>): SiteIcon {
  const { icon, monogram, tone } = resolveSiteIcon(websites[0], title)
  return { imageName: icon && getSiteImageName(icon), monogram, tone }
}

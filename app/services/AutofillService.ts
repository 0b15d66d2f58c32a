/** In the order of setup. iOS has one switch for everything, reported as `autofill`. */
export const AUTOFILL_SETTINGS = ["autofill", "credentialProvider", "chrome"] as const

export type AutofillSetting = (typeof AUTOFILL_SETTINGS)[number]

export type AutofillStatus = Record<AutofillSetting, "enabled" | "disabled" | "unsupported">

export interface AutofillService {
  getStatus: () => Promise<AutofillStatus>
  /** Resolves after an in-app dialog has closed, or once the settings page has opened. */
  openSettings: (setting: AutofillSetting) => Promise<void>
  /** Replaces the system's suggestions with a `SuggestionIndex`. */
  publishIndex: (indexJson: string) => Promise<void>
}

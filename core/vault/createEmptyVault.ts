import type { Vault } from "./model"

export function createEmptyVault(): Vault {
  return {
    items: [],
    settings: {
      autoLockSeconds: 60,
      clipboardClearSeconds: 30,
      hidesAccountNames: false,
      isAutofillCardDismissed: false,
      generator: { length: 20, lowercase: true, uppercase: true, digits: true, symbols: true },
    },
    backupStatus: {
      lastBackupAt: null,
      changeCount: 0,
      firstChangeAt: null,
      lastImportAt: null,
      reminderDismissedAt: null,
    },
    linkedAccount: null,
    trustedBrowsers: [],
    knownBrowserHashes: [],
    assetLinks: [],
  }
}

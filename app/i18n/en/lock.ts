export const lock = {
  sensor: {
    faceId: "Face ID",
    touchId: "Touch ID",
    fingerprint: "your fingerprint",
    face: "your face",
  },
  prompt: { create: "Create your vault", unlock: "Unlock Fernkey" },
  promptFailed: "Couldn’t confirm it’s you. Try again.",
  restore: "Restore from a backup",
  import: "Import",
  firstRun: {
    title: "Your keys stay\non this phone",
    noPasswordTitle: "No master password",
    noPasswordMessage: "Unlock with your fingerprint or face.",
    noCloudTitle: "No cloud, no account",
    noCloudMessage: "Everything is encrypted on this phone.",
    anyScreenTitle: "Sign in on any screen",
    anyScreenMessage: "Scan a code and approve it here.",
    create: "Create my vault",
    createFailed: "Couldn’t create your vault. Check your screen lock and free storage.",
  },
  notEnrolled: {
    title: "Set up a fingerprint or face first",
    message:
      "Fernkey has no master password, so this is what opens your vault. Add one in your phone’s settings, then come back.",
    openSettings: "Open security settings",
  },
  unlock: {
    title: "Fernkey is locked",
    message: "Use {{sensor}} to open your vault.",
    action: "Unlock",
    useScreenLock: "Use screen lock",
    lockedOut: "Too many attempts. Use your phone’s PIN, pattern or passcode instead.",
    failed: "That didn’t work. Try again, or use your phone’s PIN, pattern or passcode.",
  },
  unlockFailed: {
    title: "Your vault won’t unlock",
    message:
      "The screen lock didn’t work either. Restart your phone and try again. If that doesn’t help, import a backup.",
  },
  keyInvalidated: {
    title: "Vault key lost; restore from backup",
    recoverableMessage:
      "The fingerprints or faces on this phone changed. Your screen lock can still open the vault, with everything in it.",
    message:
      "This phone’s security settings changed, and the key to your vault went with them. Import a backup to get your items back.",
    recover: "Recover with screen lock",
  },
  corrupted: {
    title: "Your vault can’t be read",
    message: "Both copies on this phone are damaged. Import a backup to get your items back.",
  },
  newerFormat: {
    title: "Update Fernkey to open your vault",
    message: "It was saved by a newer version of the app. Nothing in it has been changed.",
  },
  reset: {
    action: "Erase vault",
    title: "Erase this vault?",
    message:
      "Every login, passkey, note and 2FA code on this phone is deleted for good. Only a backup file can bring them back.",
    confirm: "Erase everything",
    prompt: "Erase your vault",
    failed: "Couldn’t erase the vault. Try again.",
  },
}

export const autofill = {
  title: "Autofill",
  on: "On",
  off: "Off",
  settingsFailed: "Couldn’t open that page. Look for autofill in your phone’s settings.",
  reminder: { title: "Turn on autofill", message: "Sign in anywhere with one tap" },
  status: {
    autofill: "Autofill",
    credentialProvider: "Passkey provider",
    chrome: "Autofill in Chrome",
  },
  setup: {
    title: "Sign in with one tap",
    message: "Let Fernkey offer your logins and passkeys in other apps and in your browser.",
    doneTitle: "Autofill is on",
    doneMessage: "Tap a sign-in field anywhere, pick your account and confirm with {{sensor}}.",
    steps: {
      autofill: "Choose Fernkey as your autofill service.",
      credentialProvider: "Make Fernkey your preferred service for passwords and passkeys.",
      chrome: "Choose “Autofill using another service”, then restart Chrome.",
      ios: "Turn on Fernkey under AutoFill & Passwords.",
    },
    actions: {
      autofill: "Turn on autofill",
      credentialProvider: "Turn on passkeys",
      chrome: "Open Chrome’s settings",
    },
    noPasskeys: "Passkeys need Android 14 or later.",
  },
  hideNames: {
    title: "Hide account names",
    message: "Suggestions show them only after you unlock.",
  },
  trustedBrowsers: {
    title: "Browsers you trust",
    removeTitle: "Stop trusting this browser?",
    removeMessage: "Fernkey will ask before it fills anything in {{packageName}}.",
  },
  linkedApps: {
    title: "Linked apps",
    unverified: "Asks before the first fill",
    removeTitle: "Remove this app?",
    removeMessage: "This login will no longer be linked to {{packageName}}.",
  },
  remove: "Remove",
  removeApp: "Remove {{packageName}}",
}

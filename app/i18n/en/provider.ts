export const provider = {
  hiddenAccount: "Fernkey account",
  opening: "Opening your vault",
  noVault: {
    title: "Set up Fernkey first",
    message: "Open the Fernkey app and create your vault. Then come back here to sign in.",
  },
  openApp: "Open the Fernkey app to continue.",
  labels: {
    account: "Account",
    app: "App",
    requestedBy: "Asked for by",
    savedFor: "Saved for",
    saveWith: "Save with",
    claimedSite: "Says it’s showing",
    passkeyFor: "Passkey for",
  },
  requester: {
    app: "{{name}} ({{packageName}})",
    webView: "{{origin}}, inside {{app}}",
    unknown: "An app or page that gave no address",
    confirmedBy: "Site confirmed by {{name}}",
    ios: "iOS",
    shownIn: "Shown inside {{app}}",
    insecure: "This connection isn’t secure",
    unexpectedCertificate: "This may be a fake. It has the name of an app that Fernkey knows, but a different maker signed it.",
    notNamed: "This app or page gave no address",
  },
  accounts: {
    title: {
      signIn: "Sign in to {{name}}",
      code: "Enter a code for {{name}}",
      changePassword: "New password for {{name}}",
    },
    titleWithoutName: "Choose a login",
    empty: "No login for {{name}} yet",
    emptyCodes: "No 2FA code for {{name}} yet",
    emptyMessage: "It may be saved under another name. Search your vault to use it here.",
    noSiteMessage: "Search your vault for the login to use here.",
    passkeyUsed: "Passkey · used {{time}}",
    password: "{{title}} · password",
    passwordAndCode: "{{title}} · password and code",
    code: "{{title}} · code",
    search: "Search vault",
  },
  search: {
    placeholder: "Title, username or website",
    noResults: "Nothing matches. Check the spelling, or try fewer words.",
    noLogins: "Nothing in your vault can be used here yet.",
    more: "Showing {{shownCount}} of {{matchCount}}. Type to narrow the list.",
  },
  confirmFill: {
    title: "Use “{{title}}” here?",
    mismatch: "This login wasn’t saved for who is asking. Continue only if you trust them with it.",
    webView:
      "This app can read whatever is filled in. Continue only if you trust it with this login.",
    insecure: "This page isn’t encrypted. Anyone on this network could read your password.",
    noWebsite: "No website or app",
    trustBrowser: "Trust",
    once: "Use once",
    remember: "Use and remember",
  },
  trustBrowser: {
    title: "Is {{name}} your browser?",
    message:
      "A browser can ask for any site’s login or passkey, and Fernkey doesn’t know this one. Trust it only if you chose it yourself.",
    refuse: "Don’t trust",
    confirm: "Trust this browser",
  },
  newLogin: {
    saveTitle: "Save this login?",
    title: "New login for {{name}}",
    saveTitleFor: "Save your login for {{name}}?",
    passwordRequired: "Enter a password.",
    generated: "Fernkey made this strong password. You can also type your own.",
    save: "Save login",
    saveAndFill: "Save and fill",
  },
  updateLogin: {
    title: "Update the password for “{{title}}”?",
    message: "The old one stays in the login’s password history.",
    generatedMessage:
      "Fernkey saves a strong new password and fills it in. The old one stays in the login’s password history.",
    confirm: "Update password",
    saveAsNew: "Save as a new login",
  },
  passkey: {
    saveTitle: "Save a passkey for {{rpId}}?",
    saveMessage: "Next time, sign in with {{sensor}}.",
    replaces: "This replaces the passkey that you already have for this account.",
    save: "Save passkey",
    change: "Change",
    chooseLogin: "Save the passkey with",
    noLogin: "No login",
    noLoginMessage: "Keep it as an item of its own",
    notFound: {
      title: "No passkey for {{rpId}}",
      message: "Sign in another way. Then add a passkey in the site’s account settings.",
    },
    alreadySaved: {
      title: "You already have a passkey for {{rpId}}",
      message: "It’s in your vault and ready to sign you in to this account.",
    },
    deviceBound: {
      title: "Your passkey for {{rpId}} can’t be used on iOS",
      message: "The app that made it tied it to one device. Sign in another way and add a new one.",
    },
  },
  refused: {
    title: "Passkey request refused",
    message: "The site that this passkey is for doesn’t know who is asking. Nothing was shared.",
  },
  unreachable: {
    title: "Couldn’t reach {{rpId}}",
    message:
      "Fernkey has to ask the site whether this request is really from them. Check your connection.",
  },
  chooseText: { message: "Choose what to insert.", hidden: "••••••••" },
  enabled: {
    title: "Fernkey is turned on",
    message:
      "Open Fernkey and unlock it once. Your logins and passkeys then appear above the keyboard when you sign in.",
  },
}

export const crossDevice = {
  checking: "Checking the code…",
  sending: "Sending your answer…",
  deny: "Deny",
  scanAgain: "Scan a new code",
  openLinkedAccount: "Open linked account",
  site: "Site",
  account: "Account",
  requestedAccount: "Account it asked for",
  unknownRequester: "Unknown device",
  requester: "Screen that is asking",
  approve: {
    title: "Approve sign-in",
    lead: "Sign in to",
    choose: "Choose an account",
    choice: "{{title}}\n{{method}}",
    thisPhone: "Approving from this phone",
    warning: "Approve only if you started this sign-in and that screen is on {{host}}.",
    confirm: "Approve",
    prompt: "Sign in to {{host}}",
    damagedPasskey: "This passkey is damaged. Sign in another way and create a new one.",
    method: {
      passkey: "Signs in with a passkey",
      password: "Sends your password",
      linkedAccount: "Signs in with your linked account",
    },
  },
  send: {
    title: "Send to browser",
    lead: "Send a login to",
    choose: "Login to send",
    warning: "Send only if you opened the extension yourself and the address bar shows {{host}}.",
    newBrowserTitle: "New browser",
    newBrowserWarning:
      "You haven’t sent a login to this browser before. Continue only if you opened the extension yourself and the address bar shows {{host}}.",
    confirm: "Send",
    prompt: "Send your login to {{host}}",
    sent: "Sent",
    sentWithCode: "Sent. Your one-time code is {{code}}",
  },
  insecure: {
    badge: "Not secure",
    title: "This site is not secure",
    message: "It doesn’t use HTTPS, so others on its network could read your password.",
    confirm: "Continue anyway",
  },
  noAccount: {
    title: "No matching account for this site",
    approve:
      "Your vault has no login or passkey for this address. It may be a lookalike of a site you use.",
    send: "Your vault has no password for this address. It may be a lookalike of a site you use.",
    linkedAccount:
      "This sign-in needs a linked account. You can link one from the menu, then scan a new code.",
  },
  approved: { title: "Sign-in approved", message: "You can continue on the other screen." },
  denied: { title: "Request denied", message: "Nothing was sent to the other screen." },
  failure: {
    accountMismatch: {
      title: "Account or site does not match — refused",
      message: "Nothing was shared with the site.",
    },
    alreadyUsed: {
      title: "Already used",
      message: "Each code works once. Get a new one on the other screen.",
    },
    expired: {
      title: "This code has expired",
      message:
        "Get a new one on the other screen. If that fails too, check this phone’s date and time.",
    },
    handleTaken: { title: "That handle is taken", message: "Choose another one." },
    invalidRequest: {
      title: "The request was not accepted",
      message: "Update Fernkey, then start again.",
    },
    invalidSignature: {
      title: "Invalid signature — refused",
      message: "This code wasn’t issued by Fernkey, or it has been changed. Nothing was sent.",
    },
    offline: {
      title: "No connection — try again",
      message: "Check your Wi-Fi or mobile data. Your vault keeps working offline.",
    },
    rateLimited: { title: "Too many attempts", message: "Wait a moment, then try again." },
    timeout: {
      title: "The request timed out",
      message: "There was no answer within 10 seconds. It’s safe to try again.",
    },
    unauthorized: {
      title: "This account is no longer linked",
      message: "It was unlinked on another phone. Unlink it here too, then link a new one.",
    },
    unavailable: {
      title: "The service is unavailable",
      message: "Try again in a moment. Your vault is not affected.",
    },
    unsupported: {
      title: "Not a supported code",
      message: "This version of Fernkey can’t read it. Check for an update.",
    },
  },
  notConfigured: {
    title: "Not available in this build",
    message:
      "This copy of Fernkey has no relay, which it needs to reach other screens and to link an account. Your vault works as usual.",
  },
}

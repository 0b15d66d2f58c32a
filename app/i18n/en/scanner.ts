export const scanner = {
  open: "Open scanner",
  title: "Scan a code",
  hint: "Fill the frame with a 2FA, sign-in or browser extension code.",
  setupHint: "Point at the QR code that the site shows when you turn on 2FA.",
  turnTorchOn: "Turn on the light",
  turnTorchOff: "Turn off the light",
  enterSecret: "Enter a secret instead",
  openSettings: "Open settings",
  unavailable: {
    noPermission: {
      title: "Allow camera access",
      message:
        "Fernkey needs the camera to read 2FA setup codes and sign-in codes. Pictures are never saved or sent.",
    },
    noCamera: {
      title: "No camera found",
      message: "You can still add 2FA with the secret key that the site shows beside its QR code.",
    },
    failed: {
      title: "The camera stopped",
      message: "Another app may be using it. Close that app and try again.",
    },
  },
  notSetupCode: "Not a 2FA setup code",
  rejection: {
    invalid: "Nothing was saved. Ask for a new code and scan again.",
    unsupported: "Fernkey reads time-based 2FA codes and its own sign-in codes.",
    systemPasskey: "This is a passkey code. Scan it with your phone’s Camera app.",
    notSetupCode: "To use this code, go back to your vault and scan it from there.",
  },
}

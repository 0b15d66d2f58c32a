export const text = {
  signInTo: "Sign in to",
  loading: "Getting a code…",
  qrCode: "QR code to scan with Fernkey",
  scanTitle: "Scan with Fernkey on your phone",
  scanMessage: "Only the login you pick is sent here.",
  reconnectingTitle: "Connection lost",
  reconnectingMessage: "Reconnecting. This code stays valid.",
  insecureTitle: "This page is not encrypted",
  insecureMessage: "Scan only if you trust this network.",
  formatSecondsLeft: (count: number) => `${count} ${count === 1 ? "second" : "seconds"} left`,
}

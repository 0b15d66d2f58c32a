export const authenticator = {
  add: "Add 2FA",
  addHint: "Scan a setup code or paste a secret",
  remove: "Remove 2FA",
  secret: "Secret key",
  secretHint: "Paste the key or the otpauth:// link that the site shows beside its QR code.",
  useSecret: "Add code",
  error: { invalid: "Invalid 2FA code", unsupported: "Not a supported code" },
}

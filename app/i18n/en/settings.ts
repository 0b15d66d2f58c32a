export const settings = {
  title: "Settings",
  security: "Security",
  general: "General",
  autoLock: "Auto-lock",
  autoLockMessage: "How long Fernkey stays open after you leave it.",
  clipboard: "Clear clipboard",
  clipboardMessage: "How long a copied password or code stays on the clipboard.",
  duration: { immediate: "Immediately", seconds: "{{count}} s", minutes: "{{count}} min" },
  about: {
    title: "About",
    version: "Version {{version}}",
    privacy: "Your privacy",
    localTitle: "Stays on this phone",
    localMessage: "Your vault is encrypted with a key that only this phone’s hardware can unwrap.",
    noTrackingTitle: "No ads, no analytics",
    noTrackingMessage: "Nothing about you is collected or shared.",
    networkTitle: "Works offline",
    networkMessage:
      "Fernkey goes online only to sign you in on another screen, for your linked account, and to check that an app belongs to a site.",
    licenses: "Open-source licenses",
  },
}

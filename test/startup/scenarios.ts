export const STARTUP_SCENARIOS = [
  { platform: "android", rootName: "Fernkey" },
  { platform: "android", rootName: "FernkeyCredentialSheet" },
  { platform: "ios", rootName: "Fernkey" },
] as const

export type StartupScenario = (typeof STARTUP_SCENARIOS)[number]

import { type TurboModule, TurboModuleRegistry } from "react-native"

export interface Spec extends TurboModule {
  /** Milliseconds since boot, including device sleep. */
  getElapsedTime(): number
  /** False on Android while only the credential provider's activity is resumed. */
  isMainScreenResumed(): boolean
  /** `sensor` is a `BiometricStatus["sensor"]`. A sensor that is locked out counts as enrolled. */
  getBiometricStatus(): Promise<{ sensor: string; isEnrolled: boolean }>
  copySecret(text: string, clearAfterSeconds: number): void
  openSecuritySettings(): void
}

export default TurboModuleRegistry.getEnforcing<Spec>("FernkeyDevice")

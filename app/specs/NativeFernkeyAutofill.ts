import { type TurboModule, TurboModuleRegistry } from "react-native"

export interface Spec extends TurboModule {
  /**
   * Each value is "enabled", "disabled" or "unsupported". iOS has one switch, reported as
   * `autofill`. `credentialProvider` needs Android 14, and `chrome` is Chrome's own switch.
   */
  getStatus(): Promise<{ autofill: string; credentialProvider: string; chrome: string }>
  /** `setting` is a key of the status. Resolves after an in-app dialog or once Settings opens. */
  openSettings(setting: string): Promise<void>
  /** Replaces the stored `SuggestionIndex`, off the calling thread and in call order. */
  publishIndex(indexJson: string): Promise<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>("FernkeyAutofill")

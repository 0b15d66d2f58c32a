import { type TurboModule, TurboModuleRegistry } from "react-native"

/** Android only. `slot` is a `KeySlot`, and `dataKey` is unpadded base64url. */
export interface Spec extends TurboModule {
  hasKey(slot: string): Promise<boolean>
  /** Encrypts with the public half of a new Keystore key pair, which needs no prompt. */
  wrapKey(slot: string, dataKey: string): Promise<void>
  /** Resolves with the data key, or rejects with a `KeyFailure["kind"]` as the error code. */
  unwrapKey(slot: string, promptTitle: string): Promise<string>
  deleteKey(slot: string): Promise<void>
}

export default TurboModuleRegistry.get<Spec>("FernkeyKeystore")

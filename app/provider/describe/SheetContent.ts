import type { WallClock } from "@core/clock"
import type { Transition } from "@core/provider/FlowState"
import type { BiometricStatus } from "@core/vault/keys/KeyStore"

import type { SheetButton, SheetDetail, SheetField, SheetRow, SheetView } from "../SheetView"

export type ContentButton = SheetButton & { run: Transition }
export type ContentRow = SheetRow & { run: Transition }
export type ContentField = SheetField & { edit: Transition<[value: string]> }

/** A `SheetView` whose controls carry their transitions, which `JSON.stringify` omits. */
export interface SheetContent extends Omit<SheetView, "key" | "canGoBack" | "isBusy"> {
  details?: (Omit<SheetDetail, "button"> & { button?: ContentButton })[]
  fields?: ContentField[]
  rows?: ContentRow[]
  buttons?: ContentButton[]
}

export interface SheetContext {
  sensor: BiometricStatus["sensor"]
  clock: WallClock
  /** Ends the request with the state's error, or else as cancelled. */
  close: Transition
}

/** Leaves out each button whose transition the state does not offer. */
export function listButtons(...buttons: (SheetButton & { run?: Transition })[]): ContentButton[] {
  return buttons.filter((button): button is ContentButton => button.run !== undefined)
}

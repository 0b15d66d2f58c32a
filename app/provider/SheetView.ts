// One state of the credential sheet as JSON, rendered by React on Android and SwiftUI on iOS.
// Every string is final. The properties of `SheetView` are in layout order, from the top.

export type SheetTone = "primary" | "passkey" | "info" | "warning" | "danger"

export type SheetIconName =
  | "add"
  | "app"
  | "blocked"
  | "check"
  | "code"
  | "face"
  | "fingerprint"
  | "lock"
  | "offline"
  | "passkey"
  | "password"
  | "search"
  | "user"
  | "verified"
  | "warning"

export interface SheetIcon {
  name: SheetIconName
  tone: SheetTone
}

export interface SheetButton {
  /** The argument for `SheetController.performAction`. */
  id: string
  label: string
  preset: "primary" | "secondary"
  icon?: SheetIconName
}

export interface SheetRow {
  /** The argument for `SheetController.performAction`. */
  id: string
  title: string
  subtitle: string
  /** A row has either `icon` or `site`. */
  icon?: SheetIcon
  /** The input of a login's site icon or monogram. */
  site?: { title: string; websites: string[] }
}

/** A label above a value. The value can be an origin, so it wraps and is never truncated. */
export interface SheetDetail {
  label: string
  value: string
  /** A text button at the trailing edge. */
  button?: SheetButton
}

export interface SheetField {
  /** The argument for `SheetController.editField`. `query` is a search box, `password` a secret. */
  name: "query" | "title" | "username" | "password"
  label: string
  value: string
  error?: string
}

export interface SheetView {
  /** Names the state. It stays the same while the user edits the state's fields. */
  key: string
  /** Shows a back button in the header, which calls `SheetController.goBack`. */
  canGoBack: boolean
  /** A prompt or a network request is running, and only `cancel` has an effect. */
  isBusy: boolean
  /** A large tile. With it, the title and the message are centred. */
  icon?: SheetIcon
  title: string
  /** One small line that says who vouches for the site. */
  status?: { icon: SheetIcon; text: string }
  message?: string
  details?: SheetDetail[]
  fields?: SheetField[]
  rows?: SheetRow[]
  /** Secondary text below the rows, or in their place when there are none. */
  footnote?: string
  notice?: { tone: "info" | "warning" | "danger"; text: string }
  /** Side by side when all are secondary, and otherwise stacked in this order. */
  buttons?: SheetButton[]
}

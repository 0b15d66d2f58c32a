import { useNavigation } from "@react-navigation/native"
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack"

/** Routes carry ids, never items or secrets. */
export type RouteParams = {
  // While the vault is not open
  Lock: undefined
  RestoreBackup: undefined

  // While the vault is open
  Vault: undefined
  ItemDetail: { itemId: string }
  PasswordHistory: { itemId: string }
  LoginEditor: { itemId?: string } | undefined
  NoteEditor: { itemId?: string } | undefined
  Scanner: undefined
  TotpScanner: { kind: "login"; itemId: string } | { kind: "editor"; fieldId: string }
  SetupLink: undefined
  Generator: undefined
  Checkup: undefined
  Backup: undefined
  ExportBackup: undefined
  ImportBackup: undefined
  ImportItems: undefined
  ExportItems: undefined
  LinkedAccount: undefined
  AutofillSetup: undefined
  Settings: undefined
  About: undefined
  Licenses: undefined
}

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>()
}

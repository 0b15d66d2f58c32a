import { DefaultTheme, type InitialState, NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { SetupLinkScreen } from "@app/screens/authenticator/SetupLinkScreen"
import { AutofillSetupScreen } from "@app/screens/autofill/AutofillSetupScreen"
import { BackupScreen } from "@app/screens/backup/BackupScreen"
import { ExportBackupScreen } from "@app/screens/backup/ExportBackupScreen"
import { ImportBackupScreen } from "@app/screens/backup/ImportBackupScreen"
import { RestoreBackupScreen } from "@app/screens/backup/RestoreBackupScreen"
import { CheckupScreen } from "@app/screens/checkup/CheckupScreen"
import { LoginEditorScreen } from "@app/screens/editor/LoginEditorScreen"
import { NoteEditorScreen } from "@app/screens/editor/NoteEditorScreen"
import { GeneratorScreen } from "@app/screens/generator/GeneratorScreen"
import { ItemDetailScreen } from "@app/screens/itemDetail/ItemDetailScreen"
import { PasswordHistoryScreen } from "@app/screens/itemDetail/PasswordHistoryScreen"
import { LinkedAccountScreen } from "@app/screens/linkedAccount/LinkedAccountScreen"
import { LockScreen } from "@app/screens/lock/LockScreen"
import { ScannerScreen } from "@app/screens/scanner/ScannerScreen"
import { TotpScannerScreen } from "@app/screens/scanner/TotpScannerScreen"
import { AboutScreen } from "@app/screens/settings/AboutScreen"
import { LicensesScreen } from "@app/screens/settings/LicensesScreen"
import { SettingsScreen } from "@app/screens/settings/SettingsScreen"
import { ExportItemsScreen } from "@app/screens/transfer/ExportItemsScreen"
import { ImportItemsScreen } from "@app/screens/transfer/ImportItemsScreen"
import { VaultScreen } from "@app/screens/vault/VaultScreen"
import type { EditorDraft } from "@app/stores/DraftStore"
import { useSession, VaultStoreContext } from "@app/stores/storeContexts"
import { useTheme } from "@app/theme/useTheme"

import type { RouteParams } from "./routes"
import { SetupLinkOpener } from "./SetupLinkOpener"

const Stack = createNativeStackNavigator<RouteParams>()

/**
 * Locking remounts the navigator with another set of screens, so no screen or route state
 * survives it. With Metro's inline requires, `getComponent` loads a screen on its first use.
 */
export const AppNavigator = observer(function AppNavigator(): ReactElement {
  const { vaultStore, drafts } = useSession()
  const { colors, isDark } = useTheme()
  const navigationColors = { ...DefaultTheme.colors, background: colors.background }

  return (
    <VaultStoreContext key={vaultStore ? "unlocked" : "locked"} value={vaultStore}>
      <NavigationContainer
        theme={{ ...DefaultTheme, dark: isDark, colors: navigationColors }}
        initialState={getDraftState(drafts.restoredDrafts)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {vaultStore ? (
            <>
              <Stack.Screen name="Vault" getComponent={() => VaultScreen} />
              <Stack.Screen name="ItemDetail" getComponent={() => ItemDetailScreen} />
              <Stack.Screen name="PasswordHistory" getComponent={() => PasswordHistoryScreen} />
              <Stack.Screen name="LoginEditor" getComponent={() => LoginEditorScreen} />
              <Stack.Screen name="NoteEditor" getComponent={() => NoteEditorScreen} />
              <Stack.Screen name="Scanner" getComponent={() => ScannerScreen} />
              <Stack.Screen name="TotpScanner" getComponent={() => TotpScannerScreen} />
              <Stack.Screen name="SetupLink" getComponent={() => SetupLinkScreen} />
              <Stack.Screen name="Generator" getComponent={() => GeneratorScreen} />
              <Stack.Screen name="Checkup" getComponent={() => CheckupScreen} />
              <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
              <Stack.Screen name="ExportBackup" getComponent={() => ExportBackupScreen} />
              <Stack.Screen name="ImportBackup" getComponent={() => ImportBackupScreen} />
              <Stack.Screen name="ImportItems" getComponent={() => ImportItemsScreen} />
              <Stack.Screen name="ExportItems" getComponent={() => ExportItemsScreen} />
              <Stack.Screen name="LinkedAccount" getComponent={() => LinkedAccountScreen} />
              <Stack.Screen name="AutofillSetup" getComponent={() => AutofillSetupScreen} />
              <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
              <Stack.Screen name="About" getComponent={() => AboutScreen} />
              <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
            </>
          ) : (
            <>
              <Stack.Screen name="Lock" getComponent={() => LockScreen} />
              <Stack.Screen name="RestoreBackup" getComponent={() => RestoreBackupScreen} />
            </>
          )}
        </Stack.Navigator>
        <SetupLinkOpener />
      </NavigationContainer>
    </VaultStoreContext>
  )
})

function getDraftState(drafts: EditorDraft[]): InitialState | undefined {
  if (drafts.length === 0) return undefined
  const editorRoutes = drafts.map(({ routeName, itemId }) => ({
    name: routeName,
    params: { itemId },
  }))
  return { routes: [{ name: "Vault" }, ...editorRoutes] }
}

import { DefaultTheme, type InitialState, NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { LoginEditorScreen } from "@app/screens/editor/LoginEditorScreen"
import { NoteEditorScreen } from "@app/screens/editor/NoteEditorScreen"
import { ItemDetailScreen } from "@app/screens/itemDetail/ItemDetailScreen"
import { PasswordHistoryScreen } from "@app/screens/itemDetail/PasswordHistoryScreen"
import { LockScreen } from "@app/screens/lock/LockScreen"
import { AboutScreen } from "@app/screens/settings/AboutScreen"
import { SettingsScreen } from "@app/screens/settings/SettingsScreen"
import { VaultScreen } from "@app/screens/vault/VaultScreen"
import type { EditorDraft } from "@app/stores/DraftStore"
import { useSession, VaultStoreContext } from "@app/stores/storeContexts"
import { useTheme } from "@app/theme/useTheme"

import type { RouteParams } from "./routes"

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
        initialState={getDraftState(drafts.restoredDraft)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {vaultStore ? (
            <>
              <Stack.Screen name="Vault" getComponent={() => VaultScreen} />
              <Stack.Screen name="ItemDetail" getComponent={() => ItemDetailScreen} />
              <Stack.Screen name="PasswordHistory" getComponent={() => PasswordHistoryScreen} />
              <Stack.Screen name="LoginEditor" getComponent={() => LoginEditorScreen} />
              <Stack.Screen name="NoteEditor" getComponent={() => NoteEditorScreen} />
              <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
              <Stack.Screen name="About" getComponent={() => AboutScreen} />
            </>
          ) : (
            <>
              <Stack.Screen name="Lock" getComponent={() => LockScreen} />
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </VaultStoreContext>
  )
})

function getDraftState(draft: EditorDraft | null): InitialState | undefined {
  if (!draft) return undefined
  const editorRoute = { name: draft.routeName, params: { itemId: draft.itemId } }
  return { routes: [{ name: "Vault" }, editorRoute] }
}

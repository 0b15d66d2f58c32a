import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Logo } from "@app/components/base/Logo"
import { useSession } from "@app/stores/storeContexts"
import { createStyles } from "@app/theme/createStyles"

/** Covers the open vault in the app switcher, and on return until auto-lock has decided. */
export const PrivacyOverlay = observer(function PrivacyOverlay(): ReactElement | null {
  const styles = useStyles()
  const { autoLock, vaultStore } = useSession()
  if (!vaultStore || !autoLock.isObscured) return null

  return (
    <View testID="privacyOverlay" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Logo size={96} />
    </View>
  )
})

const useStyles = createStyles(({ colors }) => ({
  overlay: { alignItems: "center", justifyContent: "center", backgroundColor: colors.background },
}))

import { type ReactElement, useSyncExternalStore } from "react"
import { StyleSheet, View } from "react-native"
import ArrowLeft from "lucide-react-native/icons/arrow-left"

import { IconButton } from "@app/components/base/IconButton"
import { Logo } from "@app/components/base/Logo"
import { Notice } from "@app/components/base/Notice"
import { SheetPanel } from "@app/components/base/SheetPanel"
import { Spinner } from "@app/components/base/Spinner"
import { Text } from "@app/components/base/Text"
import { t } from "@app/i18n/translate"
import { spacing } from "@app/theme/tokens"

import type { SheetController } from "../SheetController"
import { SheetButtons } from "./SheetButtons"
import { SheetDetails } from "./SheetDetails"
import { SheetFields } from "./SheetFields"
import { SheetHeading } from "./SheetHeading"
import { SheetRows } from "./SheetRows"

export function CredentialSheet({ controller }: { controller: SheetController }): ReactElement {
  const view = useSyncExternalStore(controller.subscribe, controller.getView)
  const { details = [], fields = [], rows = [], buttons = [], footnote, notice } = view
  const performAction = (id: string): void => void controller.performAction(id)

  const header = (
    <View style={styles.header}>
      {view.canGoBack && (
        <View style={styles.backButton}>
          <IconButton
            icon={ArrowLeft}
            label={t("common.back")}
            onPress={() => void controller.goBack()}
          />
        </View>
      )}
      <Logo size={26} />
      <Text weight="semibold" style={styles.appName}>
        {t("common.appName")}
      </Text>
      {view.isBusy && <Spinner size="small" />}
    </View>
  )
  // The notice stays beside the buttons, where it cannot scroll out of view.
  const footer = (notice !== undefined || buttons.length > 0) && (
    <>
      {notice && <Notice tone={notice.tone}>{notice.text}</Notice>}
      {buttons.length > 0 && <SheetButtons buttons={buttons} onPress={performAction} />}
    </>
  )

  return (
    <SheetPanel
      // A drag moves the panel off screen before the question appears, so it slides in again.
      key={String(view.key === "confirmDiscard")}
      header={header}
      footer={footer}
      isFullHeight={view.key === "search"}
      onClose={() => controller.close()}
    >
      <SheetHeading view={view} />
      {details.length > 0 && <SheetDetails details={details} onPress={performAction} />}
      <SheetFields
        fields={fields}
        onEdit={(name, value) => void controller.editField(name, value)}
      />
      {rows.length > 0 && <SheetRows rows={rows} onPress={performAction} />}
      {footnote !== undefined && (
        <Text preset="secondary" aria-live="polite" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </SheetPanel>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  appName: { flex: 1 },
  footnote: { paddingHorizontal: spacing.xs },
})

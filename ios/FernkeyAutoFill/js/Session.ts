import { SheetController } from "@app/provider/SheetController"
import type { SheetField } from "@app/provider/SheetView"

import { buildIosSheetView } from "./buildIosSheetView"
import { createProviderServices } from "./createProviderServices"
import type { NativeHost } from "./NativeHost"

/** What Host/ProviderRuntime.swift calls during one request. */
export interface Session {
  /** Shows the biometric prompt. Swift calls it after the sheet has appeared. */
  start: () => void
  /** `viewKey` is the `key` of the view that was on screen at the tap. */
  performAction: (id: string, viewKey: string) => void
  editField: (name: SheetField["name"], value: string) => void
  goBack: () => void
  /** Handles the close button, which asks before it discards typed text. */
  close: () => void
  /** Ends the request at once. */
  cancel: () => void
}

export function createSession(host: NativeHost, requestJson: string): Session {
  const controller = new SheetController({
    services: createProviderServices(host),
    sensor: host.getSensor(),
    requestJson,
    onResponse: (response) => host.sendResponse(JSON.stringify(response)),
  })

  function showView(): void {
    host.showView(JSON.stringify(buildIosSheetView(controller.getView())))
  }
  controller.subscribe(showView)
  showView()

  return {
    start: () => void controller.start(),
    editField: (name, value) => void controller.editField(name, value),
    goBack: () => void controller.goBack(),
    close: () => controller.close(),
    cancel: () => controller.cancel(),

    performAction(id, viewKey) {
      // Taps arrive through a queue, so a double tap could otherwise confirm an unseen state.
      if (viewKey === controller.getView().key) void controller.performAction(id)
    },
  }
}

import { t } from "@app/i18n/translate"
import { CredentialFlow, type CredentialFlowOptions } from "@core/provider/CredentialFlow"
import { finishWith, getCloseResponse, type Transition } from "@core/provider/FlowState"

import { describeState } from "./describe/describeState"
import type { SheetContent, SheetContext } from "./describe/SheetContent"
import type { SheetField, SheetView } from "./SheetView"

export interface SheetControllerOptions extends Pick<
  CredentialFlowOptions,
  "services" | "requestJson" | "onResponse"
> {
  sensor: SheetContext["sensor"]
}

/** Presents one request as a `SheetView`. It imports no React, so the iOS extension runs it too. */
export class SheetController {
  private readonly flow: CredentialFlow
  private readonly context: SheetContext
  private readonly listeners = new Set<() => void>()
  private view: SheetContent & Pick<SheetView, "key" | "canGoBack" | "isBusy">

  constructor({ sensor, ...options }: SheetControllerOptions) {
    this.flow = new CredentialFlow({
      ...options,
      promptTitle: t("lock.prompt.unlock"),
      onChange: () => this.refreshView(),
    })
    this.context = {
      sensor,
      clock: options.services.clock,
      close: () => finishWith(getCloseResponse(this.flow.state)),
    }
    this.view = this.buildView()
  }

  /** Returns the same object until the listeners are called. */
  readonly getView = (): SheetView => this.view

  /** Returns the function that unsubscribes `listener`. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** Shows the biometric prompt. Call it once the sheet is on screen. */
  start(): Promise<void> {
    return this.flow.start()
  }

  /** Presses a row or a button. Ignores an id that the current view does not have. */
  performAction(id: string): Promise<void> {
    const { rows = [], buttons = [], details = [] } = this.view
    const controls = [...rows, ...buttons, ...details.flatMap(({ button }) => button ?? [])]
    return this.runTransition(controls.find((control) => control.id === id)?.run)
  }

  editField(name: SheetField["name"], value: string): Promise<void> {
    const field = this.view.fields?.find((candidate) => candidate.name === name)
    return this.runTransition(field && (() => field.edit(value)))
  }

  goBack(): Promise<void> {
    return this.flow.goBack()
  }

  /** Handles Android's Back button. */
  handleBackPress(): void {
    if (this.view.canGoBack) void this.goBack()
    else this.close()
  }

  /** Handles the close button, which asks before it discards typed text. */
  close(): void {
    this.flow.close()
  }

  /** Ends the request at once, unless it already has a response. */
  cancel(): void {
    this.flow.cancel()
  }

  private async runTransition(transition: Transition | undefined): Promise<void> {
    // Closing needs no prompt after the idle timeout.
    if (transition === this.context.close) this.flow.cancel()
    else if (transition) await this.flow.runTransition(transition)
  }

  private refreshView(): void {
    this.view = this.buildView()
    this.listeners.forEach((listener) => listener())
  }

  private buildView(): SheetController["view"] {
    const { state, isBusy, hasSaveFailed } = this.flow
    const content = describeState(state, this.context)
    if (hasSaveFailed) content.notice = { tone: "danger", text: t("common.saveFailed") }
    return { key: state.kind, canGoBack: state.previous !== undefined, isBusy, ...content }
  }
}

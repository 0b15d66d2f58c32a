import { act, fireEvent, render, screen } from "@testing-library/react-native"

import { App } from "@app/App"
import { Ticker } from "@app/stores/Ticker"
import type { Vault } from "@core/vault/model"
import { createPhone, type Phone } from "@test/createPhone"

// The clock ticks at any point of a test, and React expects each update inside `act`.
const { handleTick } = Ticker.prototype
Ticker.prototype.handleTick = function () {
  act(() => handleTick.call(this))
}

/** Starts the app on `phone`, and lets its automatic unlock prompt finish. */
export async function renderApp(phone: Phone) {
  render(<App services={phone.services} />)
  await act(async () => {})
  return phone
}

export async function renderUnlockedApp(vaultFields: Partial<Vault> = {}) {
  return renderApp(await createPhone(vaultFields))
}

/** Presses the control whose label, or one of whose texts, is `name`. */
export async function pressControl(name: string | RegExp, role = "button") {
  const control = await screen.findByRole(role, { name })
  await act(async () => fireEvent.press(control))
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(field, text))
}

export async function openDrawerEntry(name: string) {
  await pressControl("Open menu")
  await pressControl(name)
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen()
}

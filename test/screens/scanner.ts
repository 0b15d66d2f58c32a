import { act, waitFor } from "@testing-library/react-native"

import type { RgbaImage } from "@dev/services/createFakeCameraService"
import type { Phone } from "@test/createPhone"

import { pressControl, renderUnlockedApp } from "./renderApp"

export const SETUP_CODE = "otpauth://totp/Ex:ann?secret=JBSWY3DPEHPK3PXP&issuer=Ex"

/** Opens the scanner from the vault list. */
export async function openScanner() {
  await pressControl("Open scanner")
}

export async function renderScanner({ access = "notAsked", ...vaultFields } = {}) {
  const phone = await renderUnlockedApp(vaultFields)
  phone.services.camera.state.access = access
  await openScanner()
  return { ...phone, camera: phone.services.camera.state }
}

/** Shows the open scanner one frame with a QR code of `text`. */
export async function scanText(phone: Phone, text: string) {
  await waitForCamera(phone)
  await act(async () => phone.services.camera.showText(text))
}

/** Shows the open scanner one frame, which goes through Android's decoder. */
export async function scanImage(phone: Phone, image: RgbaImage) {
  await waitForCamera(phone)
  await act(async () => phone.services.camera.showImage(image))
}

async function waitForCamera({ services }: Phone) {
  await waitFor(() => expect(services.camera.state.activeView).not.toBeNull())
}

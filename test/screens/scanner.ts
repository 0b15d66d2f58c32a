import { act, waitFor } from "@testing-library/react-native"

import type { RgbaImage } from "@dev/services/createFakeCameraService"
import type { Phone } from "@test/createPhone"

import { pressControl } from "./renderApp"

/** Opens the scanner from the vault list. */
export async function openScanner() {
  await pressControl("Open scanner")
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

import { encodeQR } from "qr"
import { expect, it } from "vitest"

import { nodeCrypto } from "@dev/nodeCrypto"
import { buildTransferCode } from "@test/scanner/buildTransferCode"

import { cropLuminancePlane } from "./cropLuminancePlane"
import { decodeQrCode } from "./decodeQrCode"

const CODE_SIZE = 570
const ANGLE = 1.7

/** Returns a 1920 by 1080 plane with padded rows, and a rotated QR code at its centre. */
function renderPlane(text, [foreground, background]) {
  const modules = encodeQR(text, "raw")
  const scale = modules.length / CODE_SIZE
  const [width, height, bytesPerRow] = [1920, 1080, 1984]
  const data = new Uint8Array(bytesPerRow * (height - 1) + width).map((_value, offset) => {
    const x = ((offset % bytesPerRow) - width / 2) * scale
    const y = (Math.floor(offset / bytesPerRow) - height / 2) * scale
    const column = Math.floor(x * Math.cos(ANGLE) - y * Math.sin(ANGLE) + modules.length / 2)
    const row = Math.floor(x * Math.sin(ANGLE) + y * Math.cos(ANGLE) + modules.length / 2)
    return modules[row]?.[column] ? foreground : background
  })
  return { data, width, height, bytesPerRow }
}

function decodePlane(plane) {
  return decodeQrCode(nodeCrypto, cropLuminancePlane(plane, 780))
}

it.each([
  ["a UTF-8 setup code", "otpauth://totp/東京:ann?secret=JBSWY3DPEHPK3PXP", [50, 190]],
  ["a light code on a dark page", "otpauth://totp/Ex:ann?secret=JBSWY3DPEHPK3PXP", [190, 50]],
  [
    "a transfer of ten accounts",
    buildTransferCode(Array(10).fill({ issuer: "Example Cloud", name: "ann.rivera@mail.example" })),
    [50, 190],
  ],
])("decodes %s from a camera frame", (_name, text, luminances) => {
  expect(decodePlane(renderPlane(text, luminances))).toBe(text)
})

it("returns null for a frame without a code", () => {
  expect(decodePlane(renderPlane("blank", [128, 128]))).toBeNull()
})

import { decodeQR } from "qr/decode.js"

import type { Utf8Decoder } from "@core/crypto/CryptoProvider"

import type { LuminanceImage } from "./cropLuminancePlane"

/** Returns the text of the QR code in `image`, or null when it has no readable one. */
export function decodeQrCode(decoder: Utf8Decoder, image: LuminanceImage): string | null {
  try {
    // Of an I420 image, `qr` reads only the luminance plane.
    return decodeQR(image, { format: "I420", textDecoder: (bytes) => decoder.decodeUtf8(bytes) })
  } catch {
    return null
  }
}

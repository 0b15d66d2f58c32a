import { PNG } from "pngjs"
import { encodeQR } from "qr"

/** Returns the RGBA pixels of a QR code. */
export function renderQrImage(text: string) {
  const rows = encodeQR(text, "raw", { border: 4, scale: 4 })
  const image = new PNG({ width: rows.length, height: rows.length })
  rows.flat().forEach((isDark, index) => {
    image.data.set(isDark ? [0, 0, 0, 255] : [255, 255, 255, 255], index * 4)
  })
  return image
}

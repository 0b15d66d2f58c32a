const MAX_IMAGE_SIZE = 2000
const QUIET_ZONE_SIZE = 16

/** Draws an image file on white with a margin, since a QR code can be transparent or cropped. */
export async function readImagePixels(file: Blob): Promise<ImageData> {
  const image = new Image()
  image.src = URL.createObjectURL(file)
  await image.decode().finally(() => URL.revokeObjectURL(image.src))

  const scale = Math.min(1, MAX_IMAGE_SIZE / Math.max(image.width, image.height))
  const width = Math.round(image.width * scale)
  const height = Math.round(image.height * scale)
  const canvas = new OffscreenCanvas(width + 2 * QUIET_ZONE_SIZE, height + 2 * QUIET_ZONE_SIZE)
  const context = canvas.getContext("2d")
  if (!context) throw new Error("OffscreenCanvas has no 2d context")

  context.fillStyle = "white"
  context.fillRect(0, 0, canvas.width, canvas.height)
  context.drawImage(image, QUIET_ZONE_SIZE, QUIET_ZONE_SIZE, width, height)
  return context.getImageData(0, 0, canvas.width, canvas.height)
}

/** One byte a pixel, without padding between rows. */
export interface LuminanceImage {
  data: Uint8Array
  width: number
  height: number
}

export interface LuminancePlane extends LuminanceImage {
  /** At least `width`. The last row can end without its padding. */
  bytesPerRow: number
}

/** Copies the central square of `plane`, at most `maxSize` pixels wide. */
export function cropLuminancePlane(plane: LuminancePlane, maxSize: number): LuminanceImage {
  // Android calls this function on the camera's thread.
  "worklet"
  const size = Math.min(plane.width, plane.height, maxSize)
  const left = Math.floor((plane.width - size) / 2)
  const top = Math.floor((plane.height - size) / 2)
  const data = new Uint8Array(size * size)
  for (let row = 0; row < size; row += 1) {
    const offset = (top + row) * plane.bytesPerRow + left
    data.set(plane.data.subarray(offset, offset + size), row * size)
  }
  return { data, width: size, height: size }
}

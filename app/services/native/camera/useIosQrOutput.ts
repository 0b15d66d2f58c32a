import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from "react-native-vision-camera"

// A new array would recreate the output on each render.
const OBJECT_TYPES: ScannedObjectType[] = ["qr"]

/** Reads QR codes with the detector that is built into iOS. */
export function useIosQrOutput(onScan: (text: string) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value !== undefined) onScan(value)
      }
    },
  })
}

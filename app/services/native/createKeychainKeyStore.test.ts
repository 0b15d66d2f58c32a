import { getGenericPassword, getSupportedBiometryType } from "react-native-keychain"
import { expect, it, type Mock, vi } from "vitest"

import nativeDevice from "@app/specs/NativeFernkeyDevice"

import { createKeychainKeyStore } from "./createKeychainKeyStore"

vi.mock("@app/specs/NativeFernkeyDevice", () => ({ default: { getBiometricStatus: vi.fn() } }))

vi.mock("react-native-keychain", () => ({
  ACCESS_CONTROL: {},
  ERROR_CODE: { AUTH_CANCELED: "E_AUTH_CANCELED" },
  getGenericPassword: vi.fn(),
  getSupportedBiometryType: vi.fn(),
}))

it.each([
  { code: "E_AUTH_CANCELED", isEnrolled: true, sensor: "FaceID", kind: "cancelled" },
  { code: "E_AUTH_CANCELED", isEnrolled: true, sensor: null, kind: "lockedOut" },
  { code: "E_AUTH_ERROR", isEnrolled: true, sensor: null, kind: "lockedOut" },
  { code: "E_AUTH_ERROR", isEnrolled: false, sensor: null, kind: "authenticationFailed" },
])(
  "maps $code with isEnrolled $isEnrolled and available sensor $sensor to $kind",
  async ({ code, isEnrolled, sensor, kind }) => {
    vi.mocked(getGenericPassword).mockRejectedValue({ code })
    vi.mocked(getSupportedBiometryType as Mock).mockResolvedValue(sensor)
    vi.mocked(nativeDevice.getBiometricStatus).mockResolvedValue({ sensor: "faceId", isEnrolled })

    const result = await createKeychainKeyStore().unwrapKey("biometric", "Unlock")

    expect(result).toEqual({ kind })
  }
)

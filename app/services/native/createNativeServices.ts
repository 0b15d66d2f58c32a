import { Linking, Platform } from "react-native"
import Clipboard from "@react-native-clipboard/clipboard"
import BootSplash from "react-native-bootsplash"
import { getModel, getVersion } from "react-native-device-info"
import { trigger } from "react-native-haptic-feedback"

import type { PlatformServices } from "@app/services/PlatformServices"
import nativeDevice from "@app/specs/NativeFernkeyDevice"
import androidKeystore from "@app/specs/NativeFernkeyKeystore"
import type { BiometricStatus } from "@core/vault/keys/KeyStore"

import { createAppLifecycle } from "./createAppLifecycle"
import { createKeychainKeyStore } from "./createKeychainKeyStore"
import { createKeystoreKeyStore } from "./createKeystoreKeyStore"
import { createMmkvVaultStorage } from "./createMmkvVaultStorage"
import { createNativeAutofillService } from "./createNativeAutofillService"
import { createNativeCameraService } from "./createNativeCameraService"
import { createNativeFileService } from "./createNativeFileService"
import { createNativeLinkService } from "./createNativeLinkService"
import { createNativeRelayService } from "./createNativeRelayService"
import { createQuickCrypto } from "./createQuickCrypto"

export function createNativeServices(): PlatformServices {
  return {
    appLifecycle: createAppLifecycle(),
    autofill: createNativeAutofillService(),
    camera: createNativeCameraService(),
    files: createNativeFileService(),
    links: createNativeLinkService(),
    relay: createNativeRelayService(),
    crypto: createQuickCrypto(),
    vaultStorage: createMmkvVaultStorage(),
    keyStore: {
      ...(androidKeystore ? createKeystoreKeyStore(androidKeystore) : createKeychainKeyStore()),
      getBiometricStatus: () => nativeDevice.getBiometricStatus() as Promise<BiometricStatus>,
    },
    clipboard: {
      copyText: (text) => Clipboard.setString(text),
      copySecret: (text, clearAfterSeconds) => nativeDevice.copySecret(text, clearAfterSeconds),
    },
    clock: {
      getTime: () => Date.now(),
      getElapsedTime: () => nativeDevice.getElapsedTime(),
    },
    device: {
      platform: Platform.OS === "ios" ? "ios" : "android",
      model: getModel(),
      appVersion: getVersion(),
      openSecuritySettings: () => nativeDevice.openSecuritySettings(),
      openAppSettings: () => void Linking.openSettings(),
      openUrl: (url) => void Linking.openURL(url),
      playHaptic: () => trigger("impactLight"),
      hideSplashScreen: () => void BootSplash.hide({ fade: true }),
    },
  }
}

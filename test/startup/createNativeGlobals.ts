import nitroPackage from "react-native-nitro-modules/package.json"

import { buildFillRequest } from "@test/provider/requests"

import { createStub } from "./createStub"

const WINDOW = { x: 0, y: 0, width: 390, height: 844, scale: 3, fontScale: 1 }
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 }
const ERROR_LOG_LEVEL = 3

/** The native methods whose results start-up depends on. Every other method returns a stub. */
const NATIVE_MODULES: Record<string, object> = {
  AppState: { getConstants: () => ({ initialAppState: "active" }) },
  DeviceInfo: { getConstants: () => ({ Dimensions: { window: WINDOW, screen: WINDOW } }) },
  NativeMicrotasksCxx: { queueMicrotask },
  NativePerformanceCxx: { now: () => performance.now() },
  FernkeyCredentialRequests: { getRequest: async () => JSON.stringify(buildFillRequest()) },
  FernkeyDevice: { getBiometricStatus: async () => ({ sensor: "fingerprint", isEnrolled: true }) },
  // The credential sheet has its Unlock button only after a failed prompt.
  FernkeyKeystore: { unwrapKey: () => Promise.reject({ code: "authenticationFailed" }) },
}

interface NativeListeners {
  onText: (text: string) => void
  onError: (error: unknown) => void
}

function getNativeModule(platform: string, name: string): object | null {
  if (name === "NativeReactNativeFeatureFlagsCxx") return new Proxy({}, { get: () => () => false })
  if (name === "FernkeyKeystore" && platform === "ios") return null
  return createStub(NATIVE_MODULES[name])
}

function createUiManager(onText: NativeListeners["onText"]): object {
  let dispatchEvent: (target: object, type: string, payload: object) => void
  return createStub({
    registerEventHandler: (handler: typeof dispatchEvent) => (dispatchEvent = handler),
    createNode(
      _tag: number,
      name: string,
      _rootTag: number,
      props: { text?: string } | null,
      target: object
    ) {
      if (props?.text) onText(props.text)
      // The provider renders its children only after it has received the insets.
      if (name === "RNCSafeAreaProvider") {
        setImmediate(() =>
          dispatchEvent(target, "topInsetsChange", { frame: WINDOW, insets: INSETS })
        )
      }
      return {}
    },
  })
}

/** Returns what the native side of React Native and of its libraries adds to the global object. */
export function createNativeGlobals(
  platform: string,
  { onText, onError }: NativeListeners
): object {
  return {
    RN$Bridgeless: true,
    RN$registerCallableModule: createStub(),
    RN$handleException: onError,
    NitroModulesProxy: createStub({ version: nitroPackage.version }),
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: createStub(),
    __workletsModuleProxy: createStub(),
    nativeModuleProxy: new Proxy(
      {},
      { get: (_target, name) => getNativeModule(platform, String(name)) }
    ),
    nativeFabricUIManager: createUiManager(onText),
    nativeLoggingHook(message: string, level: number) {
      if (level === ERROR_LOG_LEVEL) onError(new Error(message))
    },
    // No timer fires, so start-up fails if it waits for one.
    setTimeout: createStub(),
    clearTimeout: createStub(),
    requestAnimationFrame: createStub(),
    cancelAnimationFrame: createStub(),
  }
}

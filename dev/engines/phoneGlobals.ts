// The phone entry installs no polyfill. This adds only what React Native itself provides, that the
// code under test needs, and that the shell of hermes-engine-cli lacks.

class NumberFormat {
  format = String
}

if ("HermesInternal" in globalThis) {
  const clearShellTimeout = clearTimeout
  Object.assign(globalThis, {
    // React Native's Hermes has `Intl` without `PluralRules`.
    Intl: { NumberFormat },
    clearTimeout(timer?: number) {
      if (timer !== undefined) clearShellTimeout(timer)
    },
  })
}

export {}

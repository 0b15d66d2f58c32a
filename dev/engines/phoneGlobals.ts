// The phone entry installs no polyfill. These are the only globals that the core's libraries need,
// that a phone has, and that the shell of hermes-engine-cli lacks.

class NumberFormat {
  format = String
}

// React Native's Hermes has `Intl` without `PluralRules`.
if (typeof Intl === "undefined") Object.assign(globalThis, { Intl: { NumberFormat } })

export {}

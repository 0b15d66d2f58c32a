import { useState } from "react"

import { useVaultUpdate } from "@app/hooks/useVaultUpdate"
import { useServices } from "@app/services/ServicesContext"
import { useVaultStore } from "@app/stores/storeContexts"
import { generatePassword } from "@core/passwords/generatePassword"
import type { GeneratorOptions } from "@core/vault/model"
import { updateSettings } from "@core/vault/operations"

export interface PasswordGenerator {
  password: string
  options: GeneratorOptions
  /** Generates a new password, with `changes` applied to the options. */
  regenerate: (changes?: Partial<GeneratorOptions>) => void
  /** Stores the options as the default for the next password. */
  saveOptions: () => void
}

export function useGenerator(): PasswordGenerator {
  const { crypto } = useServices()
  const vaultStore = useVaultStore()
  const updateVault = useVaultUpdate()
  const [options, setOptions] = useState(() => vaultStore.settings.generator)
  const [password, setPassword] = useState(() => generatePassword(crypto, options))

  return {
    password,
    options,
    regenerate(changes) {
      const nextOptions = changes ? { ...options, ...changes } : options
      setOptions(nextOptions)
      setPassword(generatePassword(crypto, nextOptions))
    },
    saveOptions() {
      if (options === vaultStore.settings.generator) return
      updateVault((vault) => updateSettings(vault, { generator: options }))
    },
  }
}

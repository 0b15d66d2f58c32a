import { createRequiredContext } from "@app/utils/createRequiredContext"

import type { CheckupStore } from "./CheckupStore"
import type { SessionStore } from "./SessionStore"
import type { SetupCodeStore } from "./SetupCodeStore"
import type { Ticker } from "./Ticker"
import type { VaultStore } from "./VaultStore"

export const [CheckupContext, useCheckup] = createRequiredContext<CheckupStore>("Checkup")

export const [SessionContext, useSession] = createRequiredContext<SessionStore>("Session")

export const [SetupCodesContext, useSetupCodes] =
  createRequiredContext<SetupCodeStore>("SetupCodes")

export const [TickerContext, useTicker] = createRequiredContext<Ticker>("Ticker")

/** Provided only while the vault is unlocked. */
export const [VaultStoreContext, useVaultStore] = createRequiredContext<VaultStore>("VaultStore")

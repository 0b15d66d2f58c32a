import { createRequiredContext } from "@app/utils/createRequiredContext"

import type { PlatformServices } from "./PlatformServices"

export const [ServicesContext, useServices] = createRequiredContext<PlatformServices>("Services")

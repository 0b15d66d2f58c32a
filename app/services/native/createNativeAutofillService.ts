import type { AutofillService } from "@app/services/AutofillService"

export function createNativeAutofillService(): AutofillService {
  return {}
}

import type { AutofillService, AutofillStatus } from "@app/services/AutofillService"
import nativeAutofill from "@app/specs/NativeFernkeyAutofill"

export function createNativeAutofillService(): AutofillService {
  return {
    getStatus: () => nativeAutofill.getStatus() as Promise<AutofillStatus>,
    openSettings: (setting) => nativeAutofill.openSettings(setting),
    publishIndex: (indexJson) => nativeAutofill.publishIndex(indexJson),
  }
}

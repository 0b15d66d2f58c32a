import type { AutofillService } from "@app/services/AutofillService"
import type { FakeDevice } from "@dev/services/FakeDevice"

export function createFakeAutofillService(_device: FakeDevice): AutofillService {
  return {}
}

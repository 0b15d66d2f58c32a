import { classifyFormFields } from "@core/forms/classifyFormFields"
import type { FieldRole, FormField } from "@core/forms/formField"

import { readJsonFile } from "./readJsonFile"

export function inspectFile(filePath: string): (FieldRole | null)[][] {
  return readJsonFile<FormField[][]>(filePath).map(classifyFormFields)
}

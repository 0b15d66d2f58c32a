import { classifyFormFields } from "@core/forms/classifyFormFields"
import { convertAndroidField } from "@core/forms/convertAndroidField"
import type { FormField } from "@core/forms/formField"

import type { CallingApp, ViewField } from "../CredentialRequest"
import { type ClassifiedField, type CredentialForm, isPasswordField } from "./CredentialForm"

interface ViewStructure {
  app: CallingApp
  fields: ViewField[]
}

/** Splits a screen into forms. No form spans two frames, or a page and the app around it. */
export function readForms({ app, fields }: ViewStructure): CredentialForm[] {
  const fieldsByForm = new Map<string, { origin: string | null; members: ViewField[] }>()
  for (const field of fields) {
    const origin = getClaimedOrigin(field)
    const key = JSON.stringify([origin, field.formIndex])
    const members = [...(fieldsByForm.get(key)?.members ?? []), field]
    fieldsByForm.set(key, { origin, members })
  }

  return [...fieldsByForm.values()].flatMap(({ origin, members }) => {
    const roles = classifyFormFields(members.map(convertViewField))
    const digitFields = findDigitFields(members)
    const classifiedFields = members.map((field, index) => ({
      fieldIndex: fields.indexOf(field),
      role: digitFields.includes(field) ? "oneTimeCode" : (roles[index] ?? null),
      isFocused: field.isFocused,
      value: field.value ?? "",
      maxLength: field.maxLength && field.maxLength > 0 ? field.maxLength : Infinity,
    }))
    const caller = { platform: "android", app, origin } as const
    return splitAtUsernames(classifiedFields).map((section) => ({ caller, fields: section }))
  })
}

export function readFocusedForm(structure: ViewStructure): CredentialForm | null {
  const form = readForms(structure).find(({ fields }) => fields.some(({ isFocused }) => isFocused))
  if (!form) return null
  if (form.fields.some(({ role }) => role !== null)) return form

  // The user asked to fill a field that nothing describes, such as a first sign-in step.
  const focusedFields = form.fields.filter(({ isFocused }) => isFocused)
  return { ...form, fields: focusedFields.map((field) => ({ ...field, role: "username" })) }
}

/** Returns null for a native field, and an empty string for a web field without a domain. */
function getClaimedOrigin({ webOrigin, htmlAttributes }: ViewField): string | null {
  return webOrigin ?? (htmlAttributes ? "" : null)
}

function convertViewField(field: ViewField): FormField {
  const { isVisible, inputType, maxLength } = field
  return {
    ...convertAndroidField({ ...field, visible: isVisible, inputType: inputType ?? 0 }),
    maxLength: maxLength ?? undefined,
  }
}

/** Returns the boxes of a code that is split into digits, which the classifier leaves alone. */
function findDigitFields(fields: ViewField[]): ViewField[] {
  const boxes = fields.filter(({ isVisible, maxLength }) => isVisible && maxLength === 1)
  if (boxes.length !== 6 && boxes.length !== 8) return []
  const roles = classifyFormFields(
    boxes.map((box) => convertViewField({ ...box, maxLength: null }))
  )
  return roles.includes("oneTimeCode") ? boxes : []
}

/** One form element can hold sign-in and sign-up. A username after a password starts the second. */
function splitAtUsernames(fields: ClassifiedField[]): ClassifiedField[][] {
  // Firefox can list a login's two fields in either order.
  if (fields.filter(({ role }) => role !== null).length <= 2) return [fields]

  let section: ClassifiedField[] = []
  const sections = [section]
  for (const field of fields) {
    if (field.role === "username" && section.some(isPasswordField)) {
      section = []
      sections.push(section)
    }
    section.push(field)
  }
  return sections
}

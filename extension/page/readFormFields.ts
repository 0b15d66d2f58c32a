import { type FormField, TEXT_INPUT_TYPES } from "@core/forms/formField"

import { collectInputs } from "./collectInputs"
import { getAncestors, getRoot, hasTagName } from "./elementTree"
import { isElementVisible } from "./isElementVisible"

export interface PageField extends FormField {
  input: HTMLInputElement
}

// An empty read-only input counts: sites lift that attribute on focus, to turn autofill off.
function isEditable(input: HTMLInputElement): boolean {
  const hasFixedValue = input.readOnly && input.value !== ""
  return TEXT_INPUT_TYPES.includes(input.type) && !input.matches(":disabled") && !hasFixedValue
}

// `input.labels` searches the whole document for each input, which is slow on a large page.
function indexLabels(inputs: HTMLInputElement[]): Map<Element, Element[]> {
  const labelsByControl = new Map<Element, Element[]>()
  for (const root of new Set(inputs.map(getRoot))) {
    for (const label of root.querySelectorAll("label")) {
      const { control } = label
      if (control) labelsByControl.set(control, [...(labelsByControl.get(control) ?? []), label])
    }
  }
  return labelsByControl
}

function getLabelText(input: HTMLInputElement, labelElements: Element[] = []): string {
  const labelIds = input.getAttribute("aria-labelledby")?.split(/\s+/) ?? []
  const labels = [...labelElements, ...labelIds.map((id) => getRoot(input).getElementById(id))]
  return labels.map((label) => label?.textContent?.trim()).join(" ")
}

/** Unlike `input.form`, finds the form around a shadow host. Without a form, a document is one. */
function findOwner(input: HTMLInputElement): Node {
  const form = input.form ?? getAncestors(input).find((ancestor) => hasTagName(ancestor, "form"))
  return form ?? input.ownerDocument
}

/** Describes the inputs of the page that the user can see and type into. */
export function readFormFields(): PageField[] {
  const inputs = [...collectInputs(document)].filter(isEditable).filter(isElementVisible)
  const owners = [...new Set(inputs.map(findOwner))]
  const labelsByControl = indexLabels(inputs)
  return inputs.map((input) => ({
    input,
    formIndex: owners.indexOf(findOwner(input)),
    visible: true,
    type: input.type,
    name: input.name,
    id: input.id,
    autocomplete: input.getAttribute("autocomplete") ?? undefined,
    placeholder: input.placeholder,
    ariaLabel: input.ariaLabel ?? undefined,
    label: getLabelText(input, labelsByControl.get(input)),
    maxLength: input.maxLength < 0 ? undefined : input.maxLength,
  }))
}

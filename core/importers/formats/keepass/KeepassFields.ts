import type { CustomField } from "@core/importers/entries/ImportEntry"
import { ImportError } from "@core/importers/ImportError"

import { findChild, getChildren, getChildText, type XmlElement } from "./parseXml"

/** The named strings of an entry. Each is taken once, so those that remain are custom fields. */
export class KeepassFields {
  private readonly values = new Map<string, string>()

  constructor(entry: XmlElement) {
    for (const field of getChildren(entry, "String")) {
      const value = findChild(field, "Value")
      // Only the XML inside a database has such values. They are encrypted with its key.
      if (value?.attributes.Protected === "True" && value.text !== "") {
        throw new ImportError("keepassDatabase")
      }
      this.values.set(getChildText(field, "Key"), value?.text ?? "")
    }
  }

  getValue(name: string): string {
    return this.values.get(name) ?? ""
  }

  /** Removes all of `names`, and returns the first value among them that is not empty. */
  takeValue(...names: string[]): string {
    let firstValue = ""
    for (const name of names) {
      firstValue ||= this.getValue(name)
      this.values.delete(name)
    }
    return firstValue
  }

  takeMatchingValues(namePattern: RegExp): string[] {
    const names = [...this.values.keys()].filter((name) => namePattern.test(name))
    return names.map((name) => this.takeValue(name)).filter(Boolean)
  }

  getRemainingFields(): CustomField[] {
    return [...this.values].map(([name, value]) => ({ name, value }))
  }
}

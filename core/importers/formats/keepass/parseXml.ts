import { SaxesParser } from "saxes"

import { ImportError, runDecoder } from "@core/importers/ImportError"
import { MAX_NESTING_DEPTH } from "@core/importers/limits"
import type { ProgressListener } from "@core/importers/progress"

export interface XmlElement {
  name: string
  attributes: Record<string, string>
  children: XmlElement[]
  /** The text before the first child element. */
  text: string
}

const CHUNK_LENGTH = 32_768

/** Returns an unnamed element whose child is the root. Entities of a DTD are never expanded. */
export async function parseXml(xml: string, onProgress: ProgressListener): Promise<XmlElement> {
  const document: XmlElement = { name: "", attributes: {}, children: [], text: "" }
  const ancestors: XmlElement[] = []
  let element = document

  function appendText(text: string): void {
    if (element.children.length === 0) element.text += text
  }

  const parser = new SaxesParser({ position: false, xmlns: false })
  parser.on("opentag", ({ name, attributes }) => {
    if (ancestors.length > MAX_NESTING_DEPTH) throw new ImportError("damaged")
    const child = { name, attributes, children: [], text: "" }
    element.children.push(child)
    ancestors.push(element)
    element = child
  })
  parser.on("closetag", () => (element = ancestors.pop() ?? document))
  parser.on("text", appendText)
  parser.on("cdata", appendText)

  for (let offset = 0; offset < xml.length; offset += CHUNK_LENGTH) {
    await onProgress(offset / xml.length)
    runDecoder(() => parser.write(xml.slice(offset, offset + CHUNK_LENGTH)))
  }
  runDecoder(() => parser.close())
  return document
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name)
}

export function getChildren(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter((child) => child.name === name) ?? []
}

export function getChildText(parent: XmlElement | undefined, name: string): string {
  return findChild(parent, name)?.text ?? ""
}

// The XML export of KeePass 2 and KeePassXC.

import type { Importer } from "@core/importers/Importer"
import { ImportError } from "@core/importers/ImportError"
import { assertItemCount } from "@core/importers/limits"
import { mapRecords, scaleProgress } from "@core/importers/progress"

import { findChild, getChildren, getChildText, parseXml, type XmlElement } from "./parseXml"
import { type KeepassRecord, readKeepassEntry } from "./readKeepassEntry"

const ROOT_ELEMENT = /^\s*(<\?xml[\s\S]{0,1000})?<KeePassFile[\s>]/
const ENTRY_TAG = /<\/?Entry>/g

export const keepassImporter: Importer = {
  canRead: ({ text }) => ROOT_ELEMENT.test(text),

  async readEntries({ text }, { crypto, onProgress }) {
    // Checked first because parsing is slow.
    assertItemCount(countEntries(text))
    const document = await parseXml(text.trimStart(), scaleProgress(onProgress, 0, 0.8))
    const file = findChild(document, "KeePassFile")
    const rootGroups = getChildren(file, "Root").flatMap((root) => getChildren(root, "Group"))
    if (rootGroups.length === 0) throw new ImportError("damaged")

    const recycleBinId = findChild(findChild(file, "Meta"), "RecycleBinUUID")?.text || null
    const records = rootGroups.flatMap((group) => collectRecords(group, [], recycleBinId))
    const elementsById = new Map(
      records.map(({ element }) => [getChildText(element, "UUID"), element])
    )
    const entries = await mapRecords(records, scaleProgress(onProgress, 0.8, 1), (record) =>
      readKeepassEntry(record, elementsById, crypto)
    )
    return { format: "keepassXml", entries }
  },
}

/** An entry within an entry is an earlier version of it, and is not counted. */
function countEntries(xml: string): number {
  let entryCount = 0
  let depth = 0
  for (const tag of xml.match(ENTRY_TAG) ?? []) {
    depth += tag === "<Entry>" ? 1 : -1
    if (depth === 0) entryCount++
  }
  return entryCount
}

function collectRecords(
  group: XmlElement,
  groupPath: string[],
  recycleBinId: string | null
): KeepassRecord[] {
  const folderName = groupPath.join("/")
  const ownRecords = getChildren(group, "Entry").map((element) => ({
    element,
    folderName,
    isTrashed: false,
  }))
  const nestedRecords = getChildren(group, "Group").flatMap((subgroup) =>
    collectRecords(subgroup, [...groupPath, getChildText(subgroup, "Name")], recycleBinId)
  )
  const records = ownRecords.concat(nestedRecords)
  const isRecycleBin = getChildText(group, "UUID") === recycleBinId
  return isRecycleBin ? records.map((record) => ({ ...record, isTrashed: true })) : records
}

import { isHostWithinDomain } from "@core/matching/domains"
import { parseOrigin } from "@core/matching/parseOrigin"
import { parseWebsite } from "@core/matching/parseWebsite"

import { readJsonFile } from "./readJsonFile"

interface MatchInput {
  savedWebsite: string
  requestOrigin: string
}

export function inspectFile(filePath: string): boolean[] {
  return readJsonFile<MatchInput[]>(filePath).map(({ savedWebsite, requestOrigin }) => {
    const domain = parseWebsite(savedWebsite)
    const origin = parseOrigin(requestOrigin)
    return domain !== null && origin !== null && isHostWithinDomain(origin.host, domain)
  })
}

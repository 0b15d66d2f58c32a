// Writes assets/passwordDictionary.json from the @zxcvbn-ts language packages.

import { writeFileSync } from "node:fs"
import { adjacencyGraphs, dictionary as commonLists } from "@zxcvbn-ts/language-common"
import { dictionary as englishLists } from "@zxcvbn-ts/language-en"

import { buildWordIndex } from "@core/passwords/wordIndex"

const NOTICE =
  "From @zxcvbn-ts/language-common and @zxcvbn-ts/language-en (MIT). Contains data derived from " +
  "OpenSubtitles 2024, provided by Helsinki-NLP through OPUS (https://opus.nlpl.eu/) under ODC-BY."
const LAST_NAME_COUNT = 20_000

const {
  "commonWords-en": commonWords,
  "wikipedia-en": wikipediaWords,
  "firstnames-en": firstNames,
  "lastnames-en": lastNames,
  ...wordSequences
} = englishLists

const wordLists = [
  ...Object.values(commonLists),
  commonWords,
  wikipediaWords,
  firstNames,
  lastNames.slice(0, LAST_NAME_COUNT),
]

const ranks = new Map<string, number>()
for (const words of wordLists) {
  words.forEach((word, index) => ranks.set(word, Math.min(index + 1, ranks.get(word) ?? Infinity)))
}

const dictionary = {
  notice: NOTICE,
  keyboardGraphs: adjacencyGraphs,
  wordSequences,
  wordIndex: buildWordIndex(ranks),
}
writeFileSync("assets/passwordDictionary.json", `${JSON.stringify(dictionary)}\n`)

import type { L33tMatch, OptionsL33tTable } from "@zxcvbn-ts/core"

import { findWordRank, isWordPrefix, type WordIndex } from "./wordIndex"

type Substitution = L33tMatch["subs"][number]

/** Returns zxcvbn matches for the indexed words in `password`, also reversed or as in `p@ssw0rd`. */
export function findWordMatches(
  index: WordIndex,
  l33tTable: OptionsL33tTable,
  password: string
): L33tMatch[] {
  const substitutions = Object.entries(l33tTable).flatMap(([letter, texts]) =>
    texts.map((substitution) => ({ letter, substitution }))
  )
  const lastIndex = password.length - 1
  const reversedMatches = findForwardMatches(index, substitutions, reverseText(password)).map(
    (match) => ({
      ...match,
      i: lastIndex - match.j,
      j: lastIndex - match.i,
      token: reverseText(match.token),
      reversed: true,
    })
  )
  return [...findForwardMatches(index, substitutions, password), ...reversedMatches]
}

function findForwardMatches(
  index: WordIndex,
  substitutions: Substitution[],
  text: string
): L33tMatch[] {
  const substitutionsByOffset = Array.from({ length: text.length }, (_value, offset) =>
    substitutions.filter(({ substitution }) => text.startsWith(substitution, offset))
  )
  const matches: L33tMatch[] = []

  /** `word` is the text from `start` to `end` in lower case, with `subs` undone. */
  function extendWord(start: number, end: number, word: string, subs: Substitution[]): void {
    if (!isWordPrefix(index, word)) return
    const rank = findWordRank(index, word)
    if (rank !== null) {
      matches.push({
        pattern: "dictionary",
        dictionaryName: "words",
        i: start,
        j: end - 1,
        token: text.slice(start, end),
        matchedWord: word,
        rank,
        reversed: false,
        l33t: subs.length > 0,
        subs: [...new Set(subs)],
        subDisplay: "",
      })
    }
    if (end === text.length) return

    extendWord(start, end + 1, word + text.charAt(end).toLowerCase(), subs)
    for (const sub of substitutionsByOffset[end] ?? []) {
      extendWord(start, end + sub.substitution.length, word + sub.letter, [...subs, sub])
    }
  }

  for (let start = 0; start < text.length; start += 1) extendWord(start, start, "", [])
  return matches
}

function reverseText(text: string): string {
  return text.split("").reverse().join("")
}

/**
 * Words grouped by their first characters, as in `{ pas: " sword=1 sport=12" }`. The number is the
 * base 2 logarithm of the word's rank. The index is searched as stored, so loading it builds nothing.
 */
export type WordIndex = Record<string, string>

const KEY_LENGTH = 3
const DELIMITERS = /[ =]/

/** `ranks` maps each word to its position in a list ordered by frequency, starting at 1. */
export function buildWordIndex(ranks: ReadonlyMap<string, number>): WordIndex {
  const index: WordIndex = {}
  for (const [word, rank] of ranks) {
    if (word.length < KEY_LENGTH || DELIMITERS.test(word)) continue
    const key = word.slice(0, KEY_LENGTH)
    index[key] = `${index[key] ?? ""} ${word.slice(KEY_LENGTH)}=${Math.round(Math.log2(rank))}`
  }
  return index
}

/** Returns false when no word starts with `prefix`. */
export function isWordPrefix(index: WordIndex, prefix: string): boolean {
  if (prefix.length < KEY_LENGTH) return true
  return getEntries(index, prefix).includes(` ${prefix.slice(KEY_LENGTH)}`)
}

/** Returns the rank of `word`, rounded to a power of two, or null when it is not indexed. */
export function findWordRank(index: WordIndex, word: string): number | null {
  const entries = getEntries(index, word)
  const entryStart = ` ${word.slice(KEY_LENGTH)}=`
  const offset = entries.indexOf(entryStart)
  if (offset === -1) return null
  const rankOffset = offset + entryStart.length
  // The logarithm has two digits, or one digit and the next entry's space.
  return 2 ** Number(entries.slice(rankOffset, rankOffset + 2))
}

function getEntries(index: WordIndex, word: string): string {
  if (word.length < KEY_LENGTH || DELIMITERS.test(word)) return ""
  return index[word.slice(0, KEY_LENGTH)] ?? ""
}

const SHORT_TEXT_LENGTH = 80

/** Splits `text` into parts of at most `maxLength` code units, never within a surrogate pair. */
export function splitText(text: string, maxLength: number): string[] {
  const parts: string[] = []
  let start = 0
  while (text.length - start > maxLength) {
    const end = start + findSplitIndex(text.slice(start, start + maxLength))
    parts.push(text.slice(start, end))
    start = end
  }
  parts.push(text.slice(start))
  return parts
}

/** Cuts `text` to the length of a title, with an ellipsis. */
export function shortenText(text: string): string {
  if (text.length <= SHORT_TEXT_LENGTH) return text
  return `${text.slice(0, findSplitIndex(text.slice(0, SHORT_TEXT_LENGTH))).trimEnd()}…`
}

/** The item itself is part 1, so the continuation with `index` 0 is part 2. */
export function formatContinuationTitle(title: string, index: number): string {
  return `${shortenText(title)} (${index + 2})`
}

/** Prefers the end of a line in the second half of `text`. */
function findSplitIndex(text: string): number {
  const lineEndIndex = text.lastIndexOf("\n") + 1
  if (lineEndIndex > text.length / 2) return lineEndIndex
  return /[\uD800-\uDBFF]/.test(text.slice(-1)) ? text.length - 1 : text.length
}

const NON_ASCII = /[\u0080-\uffff]/
const COMBINING_MARKS = /[\u0300-\u036f]/g

// These letters have no Unicode decomposition to the letters that people type for them.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ł: "l",
  ı: "i",
  ς: "σ",
}
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g")

/** Removes letter case and accents, for searching and sorting. */
export function foldText(text: string): string {
  // On Android, `normalize` calls into Java, so ASCII text skips it.
  if (!NON_ASCII.test(text)) return text.toLowerCase()
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARKS, "")
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
}

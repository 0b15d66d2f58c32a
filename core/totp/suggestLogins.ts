import { isLogin } from "@core/vault/items"
import type { Login, TotpSecret } from "@core/vault/model"
import { foldText } from "@core/vault/search/foldText"
import { type SearchEntry, searchItems } from "@core/vault/search/searchIndex"

const WORD_SEPARATORS = /[\s!-/:-@[-`{-~]+/

/** Returns the logins whose title or website fits the issuer, those of the same account first. */
export function suggestLogins(index: readonly SearchEntry[], totp: TotpSecret): Login[] {
  // A code without an issuer often has the site's name as its label.
  const issuerWords = splitWords(totp.issuer || totp.label)
  const [firstWord] = issuerWords
  if (firstWord === undefined) return []

  const logins = searchItems(index, firstWord)
    .filter(isLogin)
    .filter(({ title, websites }) =>
      [title, ...websites].some((name) => fitsIssuer(name, issuerWords))
    )
  return [
    ...logins.filter((login) => isSameAccount(login, totp)),
    ...logins.filter((login) => !isSameAccount(login, totp)),
  ]
}

export function isSameAccount({ username }: Login, { label }: TotpSecret): boolean {
  return label !== "" && foldText(username) === foldText(label)
}

/** "City Bank" fits "My City Bank", "citybank.example" and "City", but not "City Library". */
function fitsIssuer(name: string, issuerWords: string[]): boolean {
  const nameWords = splitWords(name)
  return (
    issuerWords.every((word) => nameWords.includes(word)) ||
    nameWords.includes(issuerWords.join("")) ||
    (nameWords.length > 0 && nameWords.every((word, index) => word === issuerWords[index]))
  )
}

function splitWords(text: string): string[] {
  return foldText(text).split(WORD_SEPARATORS).filter(Boolean)
}

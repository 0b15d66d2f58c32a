import { ZxcvbnFactory } from "@zxcvbn-ts/core"
import { adjacencyGraphs, dictionary as commonLists } from "@zxcvbn-ts/language-common"
import { dictionary as englishLists } from "@zxcvbn-ts/language-en"
import { expect, it } from "vitest"

import { loadStrengthEstimator } from "./loadStrengthEstimator"

const estimateStrength = await loadStrengthEstimator()
const isWeak = (password) => ["veryWeak", "weak"].includes(estimateStrength(password))
const sampledWords = englishLists["commonWords-en"].filter((_word, index) => index % 250 === 0)

it.each([
  ["a common password", "iloveyou1"],
  ["a long English word", "Congratulations"],
  ["a word with substitutions", "r3sp0ns1b1l1ty"],
  ["a reversed word", "ytilibisnopser"],
  ["a name and a year", "Jennifer1987"],
  ["a keyboard pattern", "zxcvbnm,./"],
  ["a sequence of words", "mondaytuesdaywednesday"],
  ["a long word written twice", "administratoradministrator"],
  ["a common password written three times", "Password1Password1Password1"],
  ["a long repeat", "abc".repeat(1000)],
])("rates %s as weak", (_name, password) => {
  expect(isWeak(password)).toBe(true)
})

it.each(["vT7#qLm2!xRw9$eKp4Zu", "gully lantern marmalade otter", "森の鍵は苔の下にある七つ目"])(
  "rates %s as strong",
  (password) => {
    expect(estimateStrength(password)).toBe("strong")
  }
)

it("rates a passphrase as strong when only its first 24 characters are easy to guess", () => {
  expect(estimateStrength("responsibilityunderstanding-otter-Xk29")).toBe("strong")
})

it("rates every sampled English word as weak", () => {
  expect(sampledWords.filter((word) => !isWeak(word))).toEqual([])
})

it("agrees on weakness with zxcvbn's own dictionaries for 97% of passwords made of words", () => {
  const dictionary = { ...commonLists, ...englishLists }
  const reference = new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs })
  const passwords = sampledWords.flatMap((word, index) => [
    `${word}${index}!`,
    `${word.replace("a", "@").replace("o", "0")}2019`,
    `${word}${sampledWords[index % 20]}`,
  ])

  const matchingPasswords = passwords.filter(
    (password) => isWeak(password) === reference.check(password).score < 3
  )

  expect(matchingPasswords.length / passwords.length).toBeGreaterThan(0.97)
})

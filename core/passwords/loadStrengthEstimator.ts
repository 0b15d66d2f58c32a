import type { L33tMatch, MatchOptions } from "@zxcvbn-ts/core"

import { yieldToEventLoop } from "@core/yieldToEventLoop"

import { findWordMatches } from "./findWordMatches"

export type PasswordStrength = "veryWeak" | "weak" | "good" | "strong"
export type StrengthEstimator = (password: string) => PasswordStrength

const STRENGTH_BY_SCORE = ["veryWeak", "veryWeak", "weak", "good", "strong"] as const
// The cost of zxcvbn grows faster than the length of the password, and fastest on repeats.
const SEGMENT_LENGTH = 24
const MAX_ANALYZED_LENGTH = 128
const REPEATED_TEXT = /(.{4,}?)\1+/g

let estimatorPromise: Promise<StrengthEstimator> | undefined

/** Loads zxcvbn and the dictionary on the first call, which keeps them out of start-up. */
export function loadStrengthEstimator(): Promise<StrengthEstimator> {
  estimatorPromise ??= createEstimator()
  return estimatorPromise
}

async function createEstimator(): Promise<StrengthEstimator> {
  const { MatcherBaseClass, ZxcvbnFactory } = await import("@zxcvbn-ts/core")
  await yieldToEventLoop()
  const { default: dictionary } = await import("@assets/passwordDictionary.json")
  await yieldToEventLoop()

  // zxcvbn's `dictionary` option would index these words in one task of more than a second.
  class WordMatcher extends MatcherBaseClass {
    match({ password }: MatchOptions): L33tMatch[] {
      return findWordMatches(dictionary.wordIndex, this.options.l33tTable, password)
    }
  }

  const zxcvbn = new ZxcvbnFactory(
    { dictionary: dictionary.wordSequences, graphs: dictionary.keyboardGraphs },
    // zxcvbn scores `dictionary` matches itself, and calls neither of these two functions.
    { words: { Matching: WordMatcher, scoring: () => 0, feedback: () => null } }
  )

  // A long password is as strong as the stronger of its first two segments.
  return (password) => {
    // A repeat that the end of a segment cuts off would count as new text.
    const text = password.slice(0, MAX_ANALYZED_LENGTH).replace(REPEATED_TEXT, "$1")
    const firstScore = zxcvbn.check(text.slice(0, SEGMENT_LENGTH)).score
    if (STRENGTH_BY_SCORE[firstScore] === "strong") return "strong"
    const secondScore = zxcvbn.check(text.slice(SEGMENT_LENGTH, 2 * SEGMENT_LENGTH)).score
    return STRENGTH_BY_SCORE[secondScore > firstScore ? secondScore : firstScore]
  }
}

import type { L33tMatch, MatchOptions } from "@zxcvbn-ts/core"

import { findWordMatches } from "./findWordMatches"
import { yieldToEventLoop } from "./yieldToEventLoop"

export type PasswordStrength = "veryWeak" | "weak" | "good" | "strong"
export type StrengthEstimator = (password: string) => PasswordStrength

const STRENGTH_BY_SCORE = ["veryWeak", "veryWeak", "weak", "good", "strong"] as const
// The cost of zxcvbn grows faster than the length of the password, and fastest on repeats.
const MAX_ANALYZED_LENGTH = 24
const MAX_RUN_LENGTH = 6
const CHARACTER_RUN = /(.)\1+/g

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
    {
      dictionary: dictionary.wordSequences,
      graphs: dictionary.keyboardGraphs,
      maxLength: MAX_ANALYZED_LENGTH,
    },
    // zxcvbn scores `dictionary` matches itself, and calls neither of these two functions.
    { words: { Matching: WordMatcher, scoring: () => 0, feedback: () => null } }
  )
  return (password) => STRENGTH_BY_SCORE[zxcvbn.check(shortenRuns(password)).score]
}

function shortenRuns(password: string): string {
  return password.replace(CHARACTER_RUN, (run) => run.slice(0, MAX_RUN_LENGTH))
}

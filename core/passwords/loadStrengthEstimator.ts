export type PasswordStrength = "veryWeak" | "weak" | "good" | "strong"
export type StrengthEstimator = (password: string) => PasswordStrength

const STRENGTH_BY_SCORE = ["veryWeak", "veryWeak", "weak", "good", "strong"] as const
// The cost of zxcvbn grows faster than the length of the password.
const MAX_ANALYZED_LENGTH = 32

let estimatorPromise: Promise<StrengthEstimator> | undefined

/** Loads zxcvbn and its dictionaries on the first call, which keeps them out of start-up. */
export function loadStrengthEstimator(): Promise<StrengthEstimator> {
  estimatorPromise ??= createEstimator()
  return estimatorPromise
}

async function createEstimator(): Promise<StrengthEstimator> {
  const { ZxcvbnFactory } = await import("@zxcvbn-ts/core")
  const { adjacencyGraphs, dictionary } = await import("@zxcvbn-ts/language-common")
  const zxcvbn = new ZxcvbnFactory({
    dictionary,
    graphs: adjacencyGraphs,
    maxLength: MAX_ANALYZED_LENGTH,
  })
  return (password) => STRENGTH_BY_SCORE[zxcvbn.check(password).score]
}

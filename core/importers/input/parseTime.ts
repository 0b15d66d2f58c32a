import { toText } from "./json"

const ISO_DATE = /^\d{4}-\d\d-\d\d/
// As seconds this is in the year 5138, and as milliseconds in 1973.
const MIN_UNIX_MILLISECONDS = 1e11

/**
 * Reads an ISO 8601 date, or a Unix time in seconds or milliseconds, as milliseconds. Returns NaN
 * for other notations, in which the order of day and month is ambiguous.
 */
export function parseTime(value: unknown): number {
  const text = toText(value)
  if (text === "") return NaN
  if (ISO_DATE.test(text)) return Date.parse(text)
  const time = Number(text)
  return time < MIN_UNIX_MILLISECONDS ? time * 1000 : time
}

import { formatDistanceStrict } from "date-fns/formatDistanceStrict"

import { t } from "@app/i18n/translate"

interface WallClock {
  getTime: () => number
}

/** Returns the current time in the vault's timestamp format. */
export function getTimestamp(clock: WallClock): string {
  return new Date(clock.getTime()).toISOString()
}

/** Returns text such as "just now" or "3 days ago". */
export function formatTimeAgo(timestamp: string, clock: WallClock): string {
  const time = Date.parse(timestamp)
  const now = clock.getTime()
  if (now - time < 60_000) return t("common.justNow")
  return formatDistanceStrict(time, now, { addSuffix: true, roundingMethod: "floor" })
}

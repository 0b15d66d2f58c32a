import { formatDistanceStrict } from "date-fns/formatDistanceStrict"

import { t } from "@app/i18n/translate"
import type { WallClock } from "@core/clock"

/** Returns text such as "just now" or "3 days ago". */
export function formatTimeAgo(timestamp: string, clock: WallClock): string {
  const time = Date.parse(timestamp)
  const now = clock.getTime()
  if (now - time < 60_000) return t("common.justNow")
  return formatDistanceStrict(time, now, { addSuffix: true, roundingMethod: "floor" })
}

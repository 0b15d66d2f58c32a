import type { ReactElement } from "react"

import { Text } from "@app/components/base/Text"

const LONG_ORIGIN_LENGTH = 22

/** An origin with its host emphasised. It wraps, because a truncated host could hide a fake. */
export function OriginText({ origin }: { origin: string }): ReactElement {
  const hostOffset = origin.indexOf("://") + "://".length
  return (
    <Text preset={origin.length > LONG_ORIGIN_LENGTH ? "heading" : "title"} isCentered>
      <Text preset="inline" weight="medium" color="textSecondary">
        {origin.slice(0, hostOffset)}
      </Text>
      {origin.slice(hostOffset)}
    </Text>
  )
}

import type { ReactElement } from "react"

import { Text } from "@app/components/base/Text"

interface CodeTextProps {
  code: string
  preset?: "mono" | "monoLarge"
}

/** A one-time code in two groups. The space is proportional, since a monospace one is too wide. */
export function CodeText({ code, preset = "mono" }: CodeTextProps): ReactElement {
  return (
    <Text preset={preset} color="primary" maxFontSizeMultiplier={1.4}>
      {code.slice(0, code.length / 2)}
      <Text preset="inline" weight="regular">
        {" "}
      </Text>
      {code.slice(code.length / 2)}
    </Text>
  )
}

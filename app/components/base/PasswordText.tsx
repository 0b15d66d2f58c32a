import type { ReactElement } from "react"

import { Text, type TextProps } from "@app/components/base/Text"
import type { ColorName } from "@app/theme/tokens"

const CHARACTER_RUNS = /\d+|[!-/:-@[-`{-~]+|[^!-@[-`{-~]+/g
const SYMBOL = /[!-/:-@[-`{-~]/

/** A password with its digits and symbols coloured, so that similar characters differ. */
export function PasswordText({
  password,
  preset = "mono",
  ...textProps
}: TextProps & { password: string }): ReactElement {
  return (
    <Text preset={preset} {...textProps}>
      {password.match(CHARACTER_RUNS)?.map((run, index) => (
        <Text key={index} preset="inline" color={getRunColor(run)}>
          {run}
        </Text>
      ))}
    </Text>
  )
}

function getRunColor(run: string): ColorName {
  if (/\d/.test(run)) return "info"
  return SYMBOL.test(run) ? "danger" : "text"
}

import { type ReactElement, type ReactNode, useState } from "react"

import { PasswordText } from "@app/components/base/PasswordText"
import { RevealButton } from "@app/components/base/RevealButton"
import { Text } from "@app/components/base/Text"
import { ValueRow } from "@app/components/base/ValueRow"
import { CopyButton } from "@app/components/vault/CopyButton"

// A fixed length, so that the mask does not reveal the length of the secret.
const MASK = "•".repeat(10)

interface SecretRowProps {
  /** What the buttons and the toast call the secret. */
  name: string
  label?: string
  secret: string
  /** Shown while the secret is masked. */
  badge?: ReactNode
}

export function SecretRow({ name, label = name, secret, badge }: SecretRowProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false)
  const mask = (
    <Text preset="mono" aria-hidden numberOfLines={1} ellipsizeMode="clip">
      {MASK}
    </Text>
  )
  return (
    <ValueRow label={label} value={isRevealed ? <PasswordText password={secret} /> : mask}>
      {!isRevealed && badge}
      <RevealButton name={name} isRevealed={isRevealed} onChange={setIsRevealed} />
      <CopyButton name={name} text={secret} isSecret />
    </ValueRow>
  )
}

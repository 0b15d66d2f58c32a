import ShieldAlert from "lucide-react-native/icons/shield-alert"
import type { ReactElement } from "react"

import { Notice } from "@app/components/base/Notice"
import { Text } from "@app/components/base/Text"

interface HostWarningProps {
  tone: "warning" | "danger"
  title?: string
  /** Its last occurrence of `host` is emphasised. */
  message: string
  host: string
}

export function HostWarning({ tone, title, message, host }: HostWarningProps): ReactElement {
  const hostOffset = message.lastIndexOf(host)
  return (
    <Notice tone={tone} icon={ShieldAlert} title={title}>
      {message.slice(0, hostOffset)}
      <Text preset="inline" weight="bold" color={tone}>
        {host}
      </Text>
      {message.slice(hostOffset + host.length)}
    </Notice>
  )
}

import type { ComponentProps, ReactElement, ReactNode } from "react"

import { Header } from "@app/components/base/Header"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"

interface OutcomeLayoutProps extends ComponentProps<typeof StateView> {
  actions?: ReactNode
}

export function OutcomeLayout({ actions, ...stateProps }: OutcomeLayoutProps): ReactElement {
  return (
    <Screen header={<Header preset="close" />} footer={actions}>
      <StateView {...stateProps} />
    </Screen>
  )
}

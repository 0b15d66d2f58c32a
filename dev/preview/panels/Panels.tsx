import { type ReactElement, useEffect, useRef } from "react"

import { subscribeToBrowser } from "../browser/browserVisibility"
import type { PreviewHandle } from "../PreviewHandle"
import { DeviceControls } from "./DeviceControls"
import { Guide } from "./Guide"

export function Panels({ preview }: { preview: PreviewHandle }): ReactElement {
  return (
    <>
      <Guide preview={preview} />
      <DeviceControls preview={preview} />
    </>
  )
}

/** On a narrow window the app fills the screen, and a tab in its gutter opens the panels. */
export function PanelsPopover({ preview }: { preview: PreviewHandle }): ReactElement {
  const popover = useRef<HTMLDivElement>(null)
  useEffect(() => subscribeToBrowser(() => popover.current?.hidePopover()), [])

  return (
    <>
      <button className="panels-tab" popoverTarget="panels-popover">
        Preview
      </button>
      <div ref={popover} id="panels-popover" className="panels" popover="auto">
        <button className="panels-close" popoverTarget="panels-popover">
          Close
        </button>
        <Panels preview={preview} />
      </div>
    </>
  )
}

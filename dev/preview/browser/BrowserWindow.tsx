/// <reference types="vite/client" />

import { type ReactElement, useEffect, useRef, useState } from "react"
import { observer } from "mobx-react-lite"

import type { PreviewHandle } from "../PreviewHandle"
import { BROWSER_FRAME_NAME, type BrowserMessage, type PageMessage } from "./bridgeMessages"
import { type Choice, PhoneBrowser } from "./PhoneBrowser"

const SITE_URL = import.meta.env.VITE_SITE_URL as string

/** The phone's browser, showing the example site. */
export const BrowserWindow = observer(function BrowserWindow({
  preview,
}: {
  preview: PreviewHandle
}): ReactElement {
  const [browser] = useState(() => new PhoneBrowser(preview.services, preview.requests))
  const frame = useRef<HTMLIFrameElement>(null)

  useEffect(() => {
    function handleMessage({ source, origin, data }: MessageEvent<PageMessage>): void {
      const pageWindow = frame.current?.contentWindow
      if (!pageWindow || source !== pageWindow) return
      const send = (message: BrowserMessage): void => pageWindow.postMessage(message, origin)
      browser.handleMessage(data, { origin, send })
    }
    addEventListener("message", handleMessage)
    return () => removeEventListener("message", handleMessage)
  }, [browser])

  function renderChoice(choice: Choice, index: number): ReactElement {
    return (
      <button key={index} onClick={() => browser.selectChoice(choice)}>
        {choice.label} {choice.detail && <small>{choice.detail}</small>}
      </button>
    )
  }

  return (
    <div className="layer browser" inert={preview.requests.pendingRequest !== null}>
      <header>
        <span>{new URL(SITE_URL).hostname}</span>
        <button onClick={() => preview.showBrowser(false)}>Back to Fernkey</button>
      </header>
      <iframe ref={frame} name={BROWSER_FRAME_NAME} title="Example site" src={SITE_URL} />
      {browser.suggestions.length > 0 && (
        <div className="browser-suggestions" role="group" aria-label="Suggestions">
          {browser.suggestions.map(renderChoice)}
        </div>
      )}
      {browser.dialog && (
        <div className="system-prompt" role="dialog" aria-label={browser.dialog.title}>
          <h2>{browser.dialog.title}</h2>
          {browser.dialog.choices.map(renderChoice)}
        </div>
      )}
    </div>
  )
})

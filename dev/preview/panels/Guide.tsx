/// <reference types="vite/client" />

import type { ReactElement } from "react"

import type { PreviewHandle } from "../PreviewHandle"

const SITE_URL = import.meta.env.VITE_SITE_URL as string

export function Guide({ preview }: { preview: PreviewHandle }): ReactElement {
  function loadSampleVault(): void {
    preview.showBrowser(false)
    void preview.installVault().then(() => preview.pageLocation.reload())
  }

  return (
    <section className="panel guide">
      <h1>Fernkey preview</h1>
      <p>
        The real app on a simulated phone. Its key is stored unprotected in this browser, so keep
        real passwords out of it.
      </p>
      <ol>
        <li>
          <h2>Fill the vault</h2>
          <p>Create your own on the phone, or replace it with sample logins, passkeys and notes.</p>
          <button onClick={loadSampleVault}>Load sample vault</button>
        </li>
        <li>
          <h2>Sign in with one tap</h2>
          <p>
            Tap the shop’s Email field and pick the suggestion. Then add a passkey and sign in with
            that.
          </p>
          <button onClick={() => preview.showBrowser(true)}>Open the browser</button>
        </li>
        <li>
          <h2>Approve another screen</h2>
          <p>
            Choose “Sign in with Fernkey” and copy a screenshot of the QR code. Paste it into the
            phone’s scanner.
          </p>
          <a href={SITE_URL} target="_blank" rel="noreferrer">
            Open the shop in a tab
          </a>
        </li>
      </ol>
    </section>
  )
}

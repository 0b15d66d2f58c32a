import { expect } from "@playwright/test"
import { buildSync } from "esbuild"

import { BANK_URL, expectHeading, LOGIN_FORM, test } from "./support/extension"
import { deliverLogin, scanRequest, SENT_LOGIN } from "./support/extensionCode"

const { username, password } = SENT_LOGIN

async function sendLogin(desktop) {
  const popup = await desktop.openPopup()
  await deliverLogin(await scanRequest(popup))
  await expectHeading(popup, "Login filled")
}

function getInputValues(scope) {
  return scope.locator("input").evaluateAll((inputs) => inputs.map((input) => input.value))
}

test("does not submit the form", async ({ desktop }) => {
  await desktop.openPage(
    `${LOGIN_FORM}<script>onsubmit = () => { document.title = "submitted"; return false }</script>`
  )

  await sendLogin(desktop)

  expect(await desktop.tab.title()).toBe("")
})

test("updates the state behind React-controlled inputs", async ({ desktop }) => {
  const contents = `
    import { useState } from "react"
    import { createRoot } from "react-dom/client"
    function Field({ type }) {
      const [value, setValue] = useState("")
      const onChange = (event) => setValue(event.target.value)
      return <p><input type={type} value={value} onChange={onChange} /><output>{value}</output></p>
    }
    createRoot(document.querySelector("form")).render(<><Field type="email" /><Field type="password" /></>)`
  const [bundle] = buildSync({
    stdin: { contents, loader: "jsx", resolveDir: "." },
    jsx: "automatic",
    bundle: true,
    write: false,
  }).outputFiles
  await desktop.openPage("<form></form>")
  await desktop.tab.addScriptTag({ content: bundle.text })
  await expect(desktop.tab.locator("input")).toHaveCount(2)

  await sendLogin(desktop)

  await expect(desktop.tab.locator("output")).toHaveText([username, password])
})

test("fills inputs in nested open shadow roots", async ({ desktop }) => {
  const wrapInShadowRoot = (html) => `<div><template shadowrootmode="open">${html}</template></div>`
  const inputs = ['<input name="login">', '<input type="password">']
  await desktop.openPage(wrapInShadowRoot(inputs.map(wrapInShadowRoot).join("")))

  await sendLogin(desktop)

  expect(await getInputValues(desktop.tab)).toEqual([username, password])
})

test("fills the login among other inputs outside a form", async ({ desktop }) => {
  await desktop.openPage(`
    <input placeholder="Search"><input><input type="password"><input type="email" id="newsletter">`)

  await sendLogin(desktop)

  expect(await getInputValues(desktop.tab)).toEqual(["", username, password, ""])
})

test("fills the form that has the focus", async ({ desktop }) => {
  await desktop.openPage(`${LOGIN_FORM}
    <form><input type="email" aria-label="Email"><input type="password"><input type="password"></form>`)
  await desktop.tab.getByLabel("Email").focus()

  await sendLogin(desktop)

  expect(await getInputValues(desktop.tab)).toEqual(["", "", username, password, password])
})

test("fills a frame of the same origin, and no frame of another", async ({ desktop }) => {
  await desktop.servePage("https://ads.bank.example/frame", LOGIN_FORM)
  await desktop.servePage(`${BANK_URL}embedded/frame`, LOGIN_FORM)
  await desktop.openPage(`
    <iframe name="subdomain" src="https://ads.bank.example/frame"></iframe>
    <iframe name="sandboxed" sandbox="allow-scripts" src="/embedded/frame"></iframe>
    <iframe name="sameOrigin" src="/embedded/frame"></iframe>`)

  await sendLogin(desktop)

  expect(await getInputValues(desktop.tab.frame("subdomain"))).toEqual(["", ""])
  expect(await getInputValues(desktop.tab.frame("sandboxed"))).toEqual(["", ""])
  expect(await getInputValues(desktop.tab.frame("sameOrigin"))).toEqual([username, password])
})

test("fills no hidden field", async ({ desktop }) => {
  const hidingStyles = [
    "display: none",
    "visibility: hidden",
    "opacity: 0.01",
    "filter: opacity(0)",
    "scale: 0",
    "position: absolute; left: -9999px",
    "position: fixed; top: 200vh",
    "height: 0; overflow: hidden",
    "height: 0; overflow: auto",
    "width: 0; overflow-x: clip",
    "position: absolute; clip: rect(0 0 0 0)",
    "clip-path: inset(50%)",
  ]
  const hiddenForms = hidingStyles.map((style) => `<div style="${style}">${LOGIN_FORM}</div>`)
  const hiddenFrame = `<iframe style="opacity: 0" srcdoc='${LOGIN_FORM}'></iframe>`
  await desktop.openPage(hiddenForms.join("") + hiddenFrame + LOGIN_FORM)

  await sendLogin(desktop)

  const emptyValues = hiddenForms.flatMap(() => ["", ""])
  expect(await getInputValues(desktop.tab)).toEqual([...emptyValues, username, password])
})

test("fills a form that is scrolled out of view in a dialog", async ({ desktop }) => {
  await desktop.openPage(`
    <div style="height: 0; overflow: hidden">
      <div style="position: fixed; inset: 0; overflow: auto">
        <p style="height: 300vh">Terms</p>${LOGIN_FORM}
      </div>
    </div>`)

  await sendLogin(desktop)

  expect(await getInputValues(desktop.tab)).toEqual([username, password])
})

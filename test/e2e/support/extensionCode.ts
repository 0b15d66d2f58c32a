// Answers the popup's code as the phone does, without the app's screens.

import { expect, type Page } from "@playwright/test"
import { PNG } from "pngjs"
import { decodeQR } from "qr/decode.js"

import { encryptResponse } from "@core/crossDevice/encryptResponse"
import { verifyRequestCode } from "@core/crossDevice/verifyRequestCode"
import { nodeCrypto } from "@dev/nodeCrypto"
import { DEVELOPMENT_PUBLIC_KEY } from "@dev/relay/developmentKey"

export const SENT_LOGIN = { username: "ann@post.example", password: `tulip "<gravel>" é\\9` }

export function captureQrCode(popup: Page) {
  return popup.getByRole("img", { name: "QR code" }).screenshot()
}

export async function scanRequest(popup: Page) {
  const result = verifyRequestCode(nodeCrypto, {
    code: decodeQR(PNG.sync.read(await captureQrCode(popup))),
    publicKeys: [Buffer.from(DEVELOPMENT_PUBLIC_KEY, "base64url")],
    unixTime: Date.now() / 1000,
  })
  if (result.kind !== "ok") throw new Error(`result.kind must be ok, received ${result.kind}`)
  return result.request
}

async function postAnswer({ sessionId }, action: string, body: object) {
  const response = await fetch(
    `${process.env.RELAY_LOOPBACK_URL}/sessions/${sessionId}/${action}`,
    {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
    }
  )
  expect(response.status).toBe(204)
}

export function deliverLogin(request) {
  return postAnswer(request, "deliver", { jwe: encryptResponse(nodeCrypto, request, SENT_LOGIN) })
}

export function denyRequest(request) {
  return postAnswer(request, "deny", {})
}

import { createPrivateKey } from "node:crypto"
import { compactDecrypt } from "jose"

import type { SignedRequest } from "./signRequestCode"

/** Decrypts a phone's response as its requester does, with an independent JOSE implementation. */
export async function decryptJwe({ requesterPrivateKey }: SignedRequest, jwe: string) {
  const key = Buffer.from(requesterPrivateKey)
  const privateKey = createPrivateKey({ key, format: "der", type: "pkcs8" })
  const { protectedHeader, plaintext } = await compactDecrypt(jwe, privateKey)
  return { header: protectedHeader, content: JSON.parse(Buffer.from(plaintext).toString()) }
}

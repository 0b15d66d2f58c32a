import { compactDecrypt } from "jose"
import type * as z from "zod"

import type { RequesterSession } from "./createSession"
import { assertFieldsEqual, validateResponse } from "./validateResponse"

/** Throws `invalidResponse` unless `jwe` was encrypted for exactly this session. */
export function decryptResponse<Plaintext>(
  session: RequesterSession,
  jwe: string | null,
  plaintextSchema: z.ZodType<Plaintext>
): Promise<Plaintext> {
  return validateResponse("The encrypted response", async () => {
    if (jwe === null) throw new Error("jwe must not be null")
    const { protectedHeader, plaintext } = await compactDecrypt(jwe, session.privateKey, {
      keyManagementAlgorithms: ["ECDH-ES"],
      contentEncryptionAlgorithms: ["A256GCM"],
    })
    const { sid, origin, ch } = session.payload
    assertFieldsEqual(protectedHeader, { sid, origin, ch })
    return plaintextSchema.parse(JSON.parse(new TextDecoder().decode(plaintext)))
  })
}

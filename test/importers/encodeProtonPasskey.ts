import { pack } from "msgpackr"

/** Returns the `content` of a Proton Pass passkey. `curve` is a COSE curve identifier. */
export function encodeProtonPasskey(privateKey, curve) {
  const { x, y = "", d } = privateKey.export({ format: "jwk" })
  const toBytesValue = (text) => ({ t: "bytes", c: [...Buffer.from(text, "base64url")] })
  const values = [{ t: "int", c: { inner: [curve, 0, 0] } }, ...[x, y, d].map(toBytesValue)]
  const par = values.map((value, index) => [{ t: "int", c: -1 - index }, value])
  const content = { key: { par }, cid: [1, 2, 3], rid: "a.example", uhd: [4], cnt: null }
  return pack({ c: [...pack(content)], v: 1 }).toString("base64")
}

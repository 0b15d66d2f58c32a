// The values are from "Test Vectors" in W3C's Web Authentication Level 3 (w3c/webauthn, commit
// 2769f8cc). Copyright World Wide Web Consortium, under the W3C Document License.

import { AAGUID } from "@core/webauthn/authenticator/attestation"

const CREDENTIAL_ID = "f91f391db4c9b2fde0ea70189cba3fb63f579ba6122b33ad94ff3ec330084be4"
const RP_ID_HASH = "bfabc37432958b063360d3ad6461c9c4735ae7f8edd46592a5e0f01452b2e4b5"

/**
 * "ES256 Credential with No Attestation", with bytes in hexadecimal. The vector's authenticator has
 * another AAGUID and does not verify the user, so the expected bytes have our AAGUID, and the flags
 * 5d and 1d in place of 59 and 19.
 */
export const ES256_VECTOR = {
  rpId: "example.org",
  origin: "https://example.org",
  scalar: "6e68e7a58484a3264f66b77f5d6dc5bc36a47085b615c9727ab334e8c369c2ee",
  credentialId: CREDENTIAL_ID,
  challenge: "39c0e7521417ba54d43e8dc95174f423dee9bf3cd804ff6d65c857c9abf4d408",
  attestationObject: [
    "a363666d74646e6f6e656761747453746d74a068617574684461746158a4",
    `${RP_ID_HASH}5d00000000`,
    `${AAGUID.replaceAll("-", "")}0020${CREDENTIAL_ID}a5010203262001`,
    "215820afefa16f97ca9b2d23eb86ccb64098d20db90856062eb249c33a9b672f26df61",
    "225820930a56b87a2fca66334b03458abf879717c12cc68ed73290af2e2664796b9220",
  ].join(""),
  clientDataJson:
    '{"type":"webauthn.get","challenge":"OcDnUhQXulTUPo3JUXT0I97pvzzYBP9tZchXyav01Ag",' +
    '"origin":"https://example.org","crossOrigin":false}',
  authenticatorData: `${RP_ID_HASH}1d00000000`,
}

function convertHexToBase64Url(hex: string) {
  return Buffer.from(hex, "hex").toString("base64url")
}

const [prfSecret, firstInput, secondInput, firstSalt, firstOutput, secondOutput] = [
  "437e065e723a98b2f08f39d8baf7c53ecb3c363c5e5104bdaaf5d5ca2e028154",
  "576562417574686e20505246207465737420766563746f727302",
  "576562417574686e20505246207465737420766563746f727303",
  "527413ebb48293772df30f031c5ac4650c7de14bf9498671ae163447b6a772b3",
  "3c33e07d202c3b029cc21f1722767021bf27d595933b3d2b6a1b9d5dddc77fae",
  "a62a8773b19cda90d7ed4ef72a80a804320dbd3997e2f663805ad1fd3293d50b",
].map(convertHexToBase64Url)

export const PRF_VECTORS = [
  {
    name: "evaluates two inputs of 26 bytes",
    prfSecret,
    extensions: { prf: { eval: { first: firstInput, second: secondInput } } },
    expectedResults: { first: firstOutput, second: secondOutput },
  },
  {
    name: "does not hash an already hashed input again",
    prfSecret,
    extensions: { prfAlreadyHashed: { eval: { first: firstSalt } } },
    expectedResults: { first: firstOutput },
  },
]

import protobuf from "protobufjs"

// An independent encoder for the parser in core/totp.
const payloadType = protobuf
  .parse(
    `syntax = "proto3";
    message Entry {
      bytes secret = 1; string name = 2; string issuer = 3;
      int32 algorithm = 4; int32 digits = 5; int32 type = 6; int64 counter = 7;
      fixed64 unknownField = 15;
    }
    message Payload {
      repeated Entry entries = 1;
      int32 version = 2; int32 batchSize = 3; int32 batchIndex = 4; int32 batchId = 5;
    }`
  )
  .root.lookupType("Payload")

export const HOTP_TYPE = 1

/** Returns a Google Authenticator transfer code. An entry's default secret depends on its names. */
export function buildTransferCode(entries: Record<string, unknown>[], batch: object = {}) {
  const payload = {
    entries: entries.map(({ issuer = "Ex", name = "ann", ...fields }) => {
      const secret = Buffer.from(`secret of ${issuer} ${name}`)
      return { secret, name, issuer, algorithm: 1, digits: 1, type: 2, ...fields }
    }),
    version: 1,
    batchSize: 1,
    ...batch,
  }
  const data = Buffer.from(payloadType.encode(payload).finish()).toString("base64")
  return `otpauth-migration://offline?data=${encodeURIComponent(data)}`
}

// What the importer and the exporter of the Credential Exchange Format share.

export const CXF_VERSION = { major: 1, minor: 0 }
export const HMAC_ALGORITHM = "hmac-sha256"

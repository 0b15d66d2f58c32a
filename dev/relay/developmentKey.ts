// The relay's signing key for development and tests. See `isDevelopmentKey`.

/** An uncompressed P-256 point, base64url. */
export const DEVELOPMENT_PUBLIC_KEY =
  "BIF_GViY6O1RkPq_QfkJEiiOT8V0tn_sNMI5mtP5jWA1GbHk5391XZqN_6dmLXJG4vRTsKwlPgHFpJK7uDR_Fe0"

/** PKCS #8 DER, base64url. */
export const DEVELOPMENT_SIGNING_KEY =
  "MIGHAgEAMBMGByqGSM49AgEGCCqGSM49AwEHBG0wawIBAQQgv7GJLS0cUfOphA9qZfYjZbqgzumo96Tl4K8_YEfuQHahRANCAASBfxlYmOjtUZD6v0H5CRIojk_FdLZ_7DTCOZrT-Y1gNRmx5Od_dV2ajf-nZi1yRuL0U7CsJT4BxaSSu7g0fxXt"

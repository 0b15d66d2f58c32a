interface ImportMetaEnv {
  /** The relay's origin, which wxt.config.ts defines at build time. */
  readonly RELAY_URL: string
}

export type RelayService = object

import type { LinkService } from "@app/services/LinkService"

export function createNativeLinkService(): LinkService {
  return {}
}

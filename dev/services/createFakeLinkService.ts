import type { LinkService } from "@app/services/LinkService"
import type { FakeDevice } from "@dev/services/FakeDevice"

export interface FakeLinkService extends LinkService {
  /** Follows a link in another app. Before the app has started, it becomes the launch link. */
  openLink: (url: string) => void
}

export function createFakeLinkService(device: FakeDevice): FakeLinkService {
  const listeners = new Set<(url: string) => void>()
  let launchUrl: string | null = null

  return {
    subscribe(listener) {
      if (launchUrl !== null) listener(launchUrl)
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    openLink(url) {
      if (listeners.size === 0) launchUrl = url
      // Both systems deliver the link before the app is active again.
      device.set({ appState: "background" })
      listeners.forEach((listener) => listener(url))
      device.set({ appState: "active" })
    },
  }
}

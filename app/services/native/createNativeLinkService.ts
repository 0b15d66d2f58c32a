import { Linking } from "react-native"

import type { LinkService } from "@app/services/LinkService"

export function createNativeLinkService(): LinkService {
  return {
    subscribe(listener) {
      void Linking.getInitialURL().then((url) => {
        if (url) listener(url)
      })
      const subscription = Linking.addEventListener("url", ({ url }) => listener(url))
      return () => subscription.remove()
    },
  }
}

import { defineUnlistedScript } from "wxt/utils/define-unlisted-script"

import { pageApi } from "../page/pageApi"

// An injected script has its own global object, which the page's scripts cannot reach.
export default defineUnlistedScript(() => {
  globalThis.fernkeyPage = pageApi
})

import { browser } from "wxt/browser"
import { defineBackground } from "wxt/utils/define-background"

import { abortTabSession, connectPopup } from "../background/sessionRegistry"

export default defineBackground(() => {
  browser.runtime.onConnect.addListener((port) => void connectPopup(port))
  browser.tabs.onRemoved.addListener(abortTabSession)
})

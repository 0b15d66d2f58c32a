import { registerPasskey, signInWithPasskey } from "./passkeys"
import { waitForPhone } from "./waitForPhone"

document.getElementById("add-passkey")?.addEventListener("click", () => void registerPasskey())
document.getElementById("use-passkey")?.addEventListener("click", () => void signInWithPasskey())

const countdown = document.getElementById("countdown")
if (countdown) void waitForPhone(countdown)

// The relay's page refuses to load in a frame, such as the preview's phone browser.
if (window.top !== window) {
  document.getElementById("relay-passkey")?.setAttribute("target", "_blank")
}

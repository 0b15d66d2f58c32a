import { registerPasskey, signInWithPasskey } from "./passkeys"
import { waitForPhone } from "./waitForPhone"

document.getElementById("add-passkey")?.addEventListener("click", () => void registerPasskey())
document.getElementById("use-passkey")?.addEventListener("click", () => void signInWithPasskey())

const countdown = document.getElementById("countdown")
if (countdown) void waitForPhone(countdown)

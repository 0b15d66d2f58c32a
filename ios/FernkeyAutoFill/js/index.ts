// The entry of provider.js. Swift finds these exports on the global `FernkeyProvider`.

export { createSession } from "./Session"

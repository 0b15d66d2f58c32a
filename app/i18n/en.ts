import { authenticator } from "./en/authenticator"
import { common } from "./en/common"
import { editor } from "./en/editor"
import { item } from "./en/item"
import { lock } from "./en/lock"
import { settings } from "./en/settings"
import { vault } from "./en/vault"

export const en = { authenticator, common, editor, item, lock, settings, vault }

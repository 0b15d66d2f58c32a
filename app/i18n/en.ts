import { authenticator } from "./en/authenticator"
import { autofill } from "./en/autofill"
import { backup } from "./en/backup"
import { checkup } from "./en/checkup"
import { common } from "./en/common"
import { crossDevice } from "./en/crossDevice"
import { editor } from "./en/editor"
import { item } from "./en/item"
import { linkedAccount } from "./en/linkedAccount"
import { lock } from "./en/lock"
import { provider } from "./en/provider"
import { scanner } from "./en/scanner"
import { settings } from "./en/settings"
import { transfer } from "./en/transfer"
import { vault } from "./en/vault"

export const en = {
  authenticator,
  autofill,
  backup,
  checkup,
  common,
  crossDevice,
  editor,
  item,
  linkedAccount,
  lock,
  provider,
  scanner,
  settings,
  transfer,
  vault,
}

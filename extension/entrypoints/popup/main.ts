import { applyTheme } from "../../popup/applyTheme"
import { connectToSession } from "../../popup/connectToSession"

applyTheme()
void connectToSession()

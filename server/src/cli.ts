// The operator's commands.

import { databaseEnvironmentSchema } from "./config"
import { openDatabase } from "./database/openDatabase"
import type { Database } from "./database/schema"
import { describeError } from "./describeError"
import { parseOperatorInput } from "./parseOperatorInput"
import { generateSigningKey } from "./signingKey"
import { registerSite, removeSite } from "./sites/siteRegistration"

const USAGE = `Commands:
  generate-key                         Print a new signing key and its public key
  register-site <origin> <return URL>  Register a site, or replace its API key
  remove-site <origin>                 Remove a site and its open sessions`

async function runCommand([command, origin, returnUrl]: string[]): Promise<string> {
  if (command === "generate-key") {
    const { signingKey, publicKey } = generateSigningKey()
    return `SIGNING_KEY=${signingKey}\nRELAY_PUBLIC_KEYS=${publicKey}`
  }
  if (command === "register-site" && origin && returnUrl) {
    const apiKey = await withDatabase((database) => registerSite(database, { origin, returnUrl }))
    return `Registered ${origin}. Its API key is shown only now:\n${apiKey}`
  }
  if (command === "remove-site" && origin) {
    await withDatabase((database) => removeSite(database, origin))
    return `Removed ${origin}`
  }
  throw new Error(USAGE)
}

async function withDatabase<Result>(run: (database: Database) => Promise<Result>): Promise<Result> {
  const { DATABASE_URL } = parseOperatorInput(databaseEnvironmentSchema, process.env)
  const database = await openDatabase(DATABASE_URL, console.error)
  try {
    return await run(database)
  } finally {
    await database.destroy()
  }
}

runCommand(process.argv.slice(2)).then(console.log, (error: unknown) => {
  console.error(describeError(error))
  process.exitCode = 1
})

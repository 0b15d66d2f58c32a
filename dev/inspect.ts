// Prints what core/ makes of an input file, as JSON: npm run -s inspect -- COMMAND FILE [PASSPHRASE]

type Inspector = (filePath: string, passphrase?: string) => object | Promise<object>

const COMMANDS = ["form", "import", "match", "otp", "passkey"]

async function runInspector([command = "", filePath, passphrase]: string[]): Promise<void> {
  if (!COMMANDS.includes(command) || filePath === undefined) {
    console.error(`Usage: npm run -s inspect -- ${COMMANDS.join("|")} FILE [PASSPHRASE]`)
    process.exit(2)
  }
  const { inspectFile } = (await import(`./inspect/${command}.ts`)) as { inspectFile: Inspector }
  const output = await inspectFile(filePath, passphrase)
  console.log(JSON.stringify(output, null, 2))
  if ("error" in output) process.exitCode = 1
}

void runInspector(process.argv.slice(2))

import { join } from "node:path"

import { buildRelay } from "./buildRelay"

const outputDirectory = join(__dirname, "../dist")

void buildRelay(outputDirectory).then(() => console.log(`Built ${outputDirectory}`))

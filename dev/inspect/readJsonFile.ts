import { readFileSync } from "node:fs"

export function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, "utf8")) as Content
}

// Bundles the iOS extension's JavaScript into the file that the first argument names. A build phase
// of the FernkeyAutoFill target runs it.

import { buildSync } from "esbuild"

const outputPath = process.argv[2]
if (outputPath === undefined) throw new Error("Usage: bundleIosExtension.ts <outputPath>")

buildSync({
  entryPoints: ["ios/FernkeyAutoFill/js/index.ts"],
  outfile: outputPath,
  bundle: true,
  format: "iife",
  globalName: "FernkeyProvider",
  target: "ios17",
  minify: true,
})

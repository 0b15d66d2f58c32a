import { transformAsync } from "@babel/core"
import { defineConfig, type Plugin } from "vite"

// The `.web` extensions select the libraries' own browser builds. Our source has no such file.
const extensions = [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".mjs", ".js", ".json"]
// react-native-toast-message ships JSX in `.js` files.
const moduleTypes = { ".js": "jsx" } as const

/** Without this transform, Reanimated reports no error and no animation moves. */
const workletsPlugin: Plugin = {
  name: "worklets",
  enforce: "pre",
  async transform(source, id) {
    const isOwnSource = /\.tsx?$/.test(id) && !id.includes("node_modules")
    if (!isOwnSource || !source.includes("react-native-reanimated")) return null
    const result = await transformAsync(source, {
      filename: id,
      configFile: false,
      retainLines: true,
      parserOpts: { plugins: ["typescript", "jsx"] },
      plugins: ["react-native-worklets/plugin"],
    })
    return { code: result?.code ?? source, map: null }
  },
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [workletsPlugin],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
    extensions,
    tsconfigPaths: true,
  },
  define: { __DEV__: JSON.stringify(mode !== "production"), global: "globalThis" },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
  },
}))

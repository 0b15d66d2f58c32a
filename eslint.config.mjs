import js from "@eslint/js"
import { defineConfig, globalIgnores } from "eslint/config"
import reactHooks from "eslint-plugin-react-hooks"
import importSort from "eslint-plugin-simple-import-sort"
import globals from "globals"
import typescript from "typescript-eslint"

const testFiles = ["**/*.test.{ts,tsx}", "test/**"]
const engineMessage = "Missing, slow or incorrect on Hermes or JavaScriptCore."

export default defineConfig(
  globalIgnores(["**/build", "**/dist", "**/.output", "**/.wxt", "ios/Pods", "vendor"]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { "import-sort": importSort },
    rules: {
      curly: ["error", "multi-line"],
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "ImportDeclaration[source.value='zod'] > :matches(ImportSpecifier, ImportDefaultSpecifier)",
          message: 'Use `import * as z from "zod"`: a bundler cannot tree-shake the `z` object.',
        },
      ],
      "import-sort/imports": [
        "error",
        {
          groups: [
            ["^\\u0000"],
            ["^node:", "^react$", "^react-native$", "^@?\\w"],
            ["^@(app|assets|core|dev|server|test)/"],
            ["^\\."],
          ],
        },
      ],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{js,cjs,mjs}"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: testFiles,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["{app,dev}/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: ["index.ts", "{app,core,ios}/**/*.{ts,tsx}"],
    ignores: testFiles,
    rules: {
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        ...["URL", "URLSearchParams", "structuredClone", "Buffer", "TextDecoder"].map((name) => ({
          name,
          message: engineMessage,
        })),
      ],
      "no-restricted-properties": [
        "error",
        { property: "localeCompare", message: engineMessage },
        { property: "toSorted", message: engineMessage },
        { property: "groupBy", message: engineMessage },
        { object: "Math", property: "random", message: "Use CryptoProvider." },
      ],
    },
  },
  {
    files: ["app/**/*.{ts,tsx}"],
    ignores: ["app/components/base/{Text,TextInput}.tsx"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "react-native",
              importNames: ["Alert", "Button", "SafeAreaView", "Text", "TextInput"],
              message: "Use the component in app/components/base.",
              allowTypeImports: true,
            },
            ...["lucide-react-native", "date-fns"].map((name) => ({
              name,
              message: "Import the subpath: Metro bundles every module of the package root.",
              allowTypeImports: true,
            })),
          ],
        },
      ],
    },
  }
)

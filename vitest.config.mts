import { defineConfig } from "vitest/config"

// Vitest runs the tests that render no screen (*.test.ts).
export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: { include: ["**/*.test.ts"], testTimeout: 60_000, hookTimeout: 60_000 },
})

const untranspiledPackages = [
  "react-native[^/]*",
  "@react-native[^/]*",
  "@react-navigation",
  "@shopify/flash-list",
  "@noble",
  "@scure",
  "jose",
  "mobx[^/]*",
  "msgpackr",
  "qr",
]

// Jest runs the screen tests (*.test.tsx) on React Native's own components.
module.exports = {
  preset: "@react-native/jest-preset",
  roots: ["<rootDir>/app", "<rootDir>/test"],
  testMatch: ["**/*.test.tsx"],
  testTimeout: 120_000,
  resolver: "react-native-reanimated/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup.js", "@shopify/flash-list/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/test/screens/setupJest.js"],
  moduleNameMapper: {
    "^@(dev|test)/(.*)$": "<rootDir>/$1/$2",
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join("|")})/)`],
}

module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: [
    ["module-resolver", { alias: { "@app": "./app", "@assets": "./assets", "@core": "./core" } }],
    // zod uses `export * as`, which the preset does not transform.
    "@babel/plugin-transform-export-namespace-from",
    "react-native-worklets/plugin",
  ],
  // Jest runs CommonJS, where `import()` is not available.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
}

const testFile = "\\.test\\.tsx?$"
const deviceLibraries = [
  "@react-native-clipboard",
  "@react-native-documents",
  "react-native-(blob-util|bootsplash|capture-protection|config|device-info|haptic-feedback)",
  "react-native-(keychain|mmkv|quick-crypto|vision-camera)",
]

const rules = [
  { name: "no-cycles", from: {}, to: { circular: true } },
  {
    name: "core-imports-no-other-layer",
    from: { path: "^core/", pathNot: testFile },
    to: { path: "^(app|bench|dev|extension|ios|scripts|server|test)/|node_modules/@?react" },
  },
  {
    name: "phone-code-imports-no-node-module",
    from: { path: "^(app|core|ios)/", pathNot: testFile },
    to: { dependencyTypes: ["core"] },
  },
  {
    name: "only-the-phone-entry-imports-native-adapters",
    from: { pathNot: "^index\\.ts$|^app/services/native/" },
    to: { path: "^app/services/native/" },
  },
  {
    name: "only-native-adapters-import-device-libraries",
    from: { pathNot: "^app/services/native/" },
    to: { path: `^app/specs/|node_modules/(${deviceLibraries.join("|")})` },
  },
  {
    name: "base-components-import-no-higher-tier",
    from: { path: "^app/components/base/" },
    to: { path: "^app/(components/(relay|vault)|navigators|provider|screens)/" },
  },
  {
    name: "the-sheet-loads-no-main-screen",
    from: { path: "^app/provider/", pathNot: testFile },
    to: { path: "^app/(screens|navigators)/", reachable: true },
  },
  {
    name: "shipped-code-imports-no-development-code",
    from: { path: "^(index\\.ts$|(app|core|extension|ios|server)/)", pathNot: testFile },
    to: { path: "^(bench|dev|scripts|test)/" },
  },
]

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: "error" })),
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^(build|android|ios/(Pods|build)|server/dist|extension/\\.(output|wxt))/" },
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "default"],
    },
  },
}

require("react-native-reanimated").setUpTests()
require("@testing-library/react-native").configure({ asyncUtilTimeout: 20_000 })

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest")
)
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
)

// Its timer would update a screen outside `act`, at any point of a test. checkup.test.tsx runs it.
jest.mock("@app/hooks/usePasswordStrength", () => ({ usePasswordStrength: () => null }))

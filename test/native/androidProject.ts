import { readSourceFiles } from "./sourceFiles"

export const MAIN_DIRECTORY = "android/app/src/main"

export const kotlinFiles = readSourceFiles(`${MAIN_DIRECTORY}/java`, ".kt")

export const autofill = {}

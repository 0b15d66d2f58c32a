export const checkup = {}

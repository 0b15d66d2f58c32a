export const crossDevice = {}

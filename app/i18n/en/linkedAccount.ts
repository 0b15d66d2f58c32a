export const linkedAccount = {}

export type LinkService = object

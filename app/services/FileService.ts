export type FileService = object

export type CameraService = object

export type FrameImages = object;

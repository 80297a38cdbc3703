export type VideoPlayerService = object;

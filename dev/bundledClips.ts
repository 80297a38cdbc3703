import { Asset } from 'expo-asset';

import type { FrameRate } from '@/logic/types';

import clip120 from './clips/finish-120fps.mp4';
import clip240 from './clips/finish-240fps.mp4';
import clip30 from './clips/finish-30fps.mp4';
import clip60 from './clips/finish-60fps.mp4';
import droppedFramesClip from './clips/finish-dropped-frames.mp4';
import portraitClip from './clips/finish-portrait-60fps.mp4';

const CLIP_MODULES = new Map([
  ['finish-30fps.mp4', clip30],
  ['finish-60fps.mp4', clip60],
  ['finish-120fps.mp4', clip120],
  ['finish-240fps.mp4', clip240],
  ['finish-dropped-frames.mp4', droppedFramesClip],
  ['finish-portrait-60fps.mp4', portraitClip],
]);

export function getClipName(fps: FrameRate): string {
  return `finish-${fps}fps.mp4`;
}

export function findClipAsset(clipName: string): Asset | undefined {
  const clipModule = CLIP_MODULES.get(clipName);
  return clipModule === undefined ? undefined : Asset.fromModule(clipModule);
}

/** `clip` is the file name of a bundled clip, or any URL. */
export function resolveClipUrl(clip: string): string {
  return findClipAsset(clip)?.uri ?? clip;
}

import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import type { FrameImageRequest, FrameImages } from '@/services/frameImages';

const LOAD_TIMEOUT_MS = 10_000;

/**
 * Until the video is loaded, iOS has no asset to take thumbnails from, and `duration` is 0. The `readyToPlay`
 * status is not enough: iOS derives it from the playback buffer, and reports the duration with `sourceLoad`.
 */
function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => settlePromise(new Error(`Video not loaded after ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
    const subscriptions = [
      player.addListener('statusChange', checkPlayer),
      player.addListener('sourceLoad', checkPlayer),
    ];

    function settlePromise(error?: Error): void {
      clearTimeout(timer);
      subscriptions.forEach((subscription) => subscription.remove());
      if (error) reject(error);
      else resolve();
    }

    function checkPlayer(): void {
      if (player.status === 'error') settlePromise(new Error('Player failed to load the video'));
      else if (player.duration > 0) settlePromise();
    }

    checkPlayer();
  });
}

async function encodeAsDataUri(thumbnail: VideoThumbnail, jpegQuality: number): Promise<string> {
  const context = ImageManipulator.manipulate(thumbnail);
  const image = await context.renderAsync().finally(() => context.release());
  const { uri, base64 } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality, base64: true })
    .finally(() => image.release());
  // `saveAsync` always writes a cache file as well.
  new File(uri).delete();
  if (!base64) throw new Error(`saveAsync returned no base64 data for ${uri}`);
  return `data:image/jpeg;base64,${base64}`;
}

async function readFrameImage(
  player: VideoPlayer,
  { timeSeconds, maxEdgePx, jpegQuality }: FrameImageRequest,
): Promise<string> {
  // For such a time, iOS drops its zero tolerance and Android picks the closest frame: both return an earlier one.
  if (timeSeconds >= player.duration) {
    throw new RangeError(`timeSeconds ${timeSeconds} is not before the duration ${player.duration}`);
  }
  const [thumbnail] = await player.generateThumbnailsAsync([timeSeconds], {
    maxWidth: maxEdgePx,
    maxHeight: maxEdgePx,
  });
  if (!thumbnail) throw new Error(`No thumbnail was generated for timeSeconds ${timeSeconds}`);
  return encodeAsDataUri(thumbnail, jpegQuality).finally(() => thumbnail.release());
}

export function createDeviceFrameImages(): FrameImages {
  return {
    async openVideo(fileUri) {
      const player = createVideoPlayer(fileUri);
      try {
        await waitUntilLoaded(player);
      } catch (error) {
        player.release();
        throw error;
      }
      return { readFrameImage: (request) => readFrameImage(player, request), close: () => player.release() };
    },
  };
}

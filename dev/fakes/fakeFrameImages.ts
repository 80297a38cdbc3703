import type { FrameImageRequest, FrameImages } from '@/services/frameImages';

import type { PreviewContext } from '../previewContext';

function waitForEvent(video: HTMLVideoElement, eventName: 'loadeddata' | 'seeked'): Promise<void> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, () => resolve(), { once: true });
    video.onerror = () => reject(new Error(`Video ${video.src} failed before ${eventName}`));
  });
}

async function captureFrame(
  video: HTMLVideoElement,
  { timeSeconds, maxEdgePx, jpegQuality }: FrameImageRequest,
): Promise<string> {
  if (timeSeconds >= video.duration) {
    throw new RangeError(`timeSeconds ${timeSeconds} is not before the duration ${video.duration}`);
  }
  video.currentTime = timeSeconds;
  await waitForEvent(video, 'seeked');

  const scale = Math.min(1, maxEdgePx / Math.max(video.videoWidth, video.videoHeight));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(video.videoWidth * scale);
  canvas.height = Math.round(video.videoHeight * scale);
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', jpegQuality);
}

/** Decodes with a detached `<video>`. `?fail=frameImage` fails the second image of each export. */
export function createFakeFrameImages({ parameters }: PreviewContext): FrameImages {
  return {
    async openVideo(fileUri) {
      const video = document.createElement('video');
      Object.assign(video, { crossOrigin: 'anonymous', muted: true, preload: 'auto', src: fileUri });
      await waitForEvent(video, 'loadeddata');
      let requestCount = 0;
      return {
        async readFrameImage(request) {
          requestCount += 1;
          if (parameters.failures.has('frameImage') && requestCount === 2) {
            throw new Error(`Injected failure for timeSeconds ${request.timeSeconds}`);
          }
          return captureFrame(video, request);
        },
        close() {
          video.removeAttribute('src');
          video.load();
        },
      };
    },
  };
}

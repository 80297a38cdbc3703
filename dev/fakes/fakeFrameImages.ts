import { CanvasSink, Input, type InputVideoTrack, MP4, QTFF, UrlSource } from 'mediabunny';

import type { FrameImageRequest, FrameImages } from '@/services/frameImages';

import type { PreviewContext } from '../previewContext';

async function decodeFrame(
  track: InputVideoTrack,
  { timeSeconds, maxEdgePx, jpegQuality }: FrameImageRequest,
): Promise<string> {
  const widthPx = await track.getDisplayWidth();
  const scale = Math.min(1, maxEdgePx / Math.max(widthPx, await track.getDisplayHeight()));
  const frame = await new CanvasSink(track, { width: Math.round(widthPx * scale) }).getCanvas(timeSeconds);
  if (!(frame?.canvas instanceof HTMLCanvasElement) || timeSeconds >= frame.timestamp + frame.duration) {
    throw new RangeError(`No frame contains timeSeconds ${timeSeconds}`);
  }
  return frame.canvas.toDataURL('image/jpeg', jpegQuality);
}

/**
 * Decodes with WebCodecs, because a `<video>` can still hold the previous frame when it reports `seeked`.
 * `?fail=frameImage` fails the second image of each export.
 */
export function createFakeFrameImages({ parameters }: PreviewContext): FrameImages {
  return {
    async openVideo(fileUri) {
      const input = new Input({ formats: [MP4, QTFF], source: new UrlSource(fileUri) });
      const track = await input.getPrimaryVideoTrack();
      if (!track) throw new Error(`Video ${fileUri} has no video track`);
      let requestCount = 0;
      return {
        async readFrameImage(request) {
          requestCount += 1;
          if (parameters.failures.has('frameImage') && requestCount === 2) {
            throw new Error(`Injected failure for timeSeconds ${request.timeSeconds}`);
          }
          return decodeFrame(track, request);
        },
        close: () => input.dispose(),
      };
    },
  };
}

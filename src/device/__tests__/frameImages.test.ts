import { File, Paths } from 'expo-file-system';

import { createDeviceFrameImages } from '../frameImages';

const REQUEST = { timeSeconds: 10.004, maxEdgePx: 1152, jpegQuality: 0.7 };
const VIDEO_URI = 'file:///videos/race.mov';
const cacheFile = new File(Paths.cache, 'manipulated.jpg');

function createNativeObjects() {
  const listeners = new Map<string, () => void>();
  const thumbnail = { release: jest.fn() };
  const image = {
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      cacheFile.create({ overwrite: true });
      return { uri: cacheFile.uri, base64: 'SlBFRw==' };
    }),
  };
  const context = { release: jest.fn(), renderAsync: async () => image };
  const player = {
    status: 'readyToPlay',
    duration: 13,
    release: jest.fn(),
    generateThumbnailsAsync: jest.fn(async () => [thumbnail]),
    addListener(eventName: string, listener: () => void) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
  };
  function emitEvent(eventName: string, changes: { status?: string; duration?: number }): void {
    Object.assign(player, changes);
    listeners.get(eventName)?.();
  }
  return { player, thumbnail, context, image, emitEvent };
}

let mockNative = createNativeObjects();

jest.mock('expo-video', () => ({ createVideoPlayer: () => mockNative.player }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockNative.context },
  SaveFormat: { JPEG: 'jpeg' },
}));

const openVideo = () => createDeviceFrameImages().openVideo(VIDEO_URI);

beforeEach(() => {
  jest.useFakeTimers();
  mockNative = createNativeObjects();
});

describe('openVideo', () => {
  function openLoadingVideo() {
    Object.assign(mockNative.player, { status: 'loading', duration: 0 });
    return openVideo();
  }

  it.each(['statusChange', 'sourceLoad'])('resolves on %s once the duration is known', async (eventName) => {
    const opening = openLoadingVideo();

    mockNative.emitEvent(eventName, { duration: 13 });

    await expect(opening).resolves.toBeDefined();
  });

  it('keeps waiting when the player is ready before its duration is known', async () => {
    const onOpened = jest.fn();
    void openLoadingVideo().then(onOpened);

    mockNative.emitEvent('statusChange', { status: 'readyToPlay' });
    await jest.advanceTimersByTimeAsync(0);

    expect(onOpened).not.toHaveBeenCalled();
  });

  it('rejects and releases the player when loading fails', async () => {
    const opening = openLoadingVideo();

    mockNative.emitEvent('statusChange', { status: 'error' });

    await expect(opening).rejects.toThrow('failed to load');
    expect(mockNative.player.release).toHaveBeenCalledTimes(1);
  });

  it('rejects when the video never loads', async () => {
    const opening = openLoadingVideo();

    jest.advanceTimersByTime(10_000);

    await expect(opening).rejects.toThrow('not loaded after 10000 ms');
  });

  it('releases the player on close', async () => {
    (await openVideo()).close();

    expect(mockNative.player.release).toHaveBeenCalledTimes(1);
  });
});

describe('readFrameImage', () => {
  it('resolves a JPEG data URI', async () => {
    const imageUri = await (await openVideo()).readFrameImage(REQUEST);

    expect(imageUri).toBe('data:image/jpeg;base64,SlBFRw==');
    expect(mockNative.image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7, base64: true });
  });

  it('requests one time, with both size limits', async () => {
    await (await openVideo()).readFrameImage(REQUEST);

    expect(mockNative.player.generateThumbnailsAsync).toHaveBeenCalledWith([10.004], {
      maxWidth: 1152,
      maxHeight: 1152,
    });
  });

  it('rejects a time at the duration, for which the decoder would return an earlier frame', async () => {
    const reader = await openVideo();

    await expect(reader.readFrameImage({ ...REQUEST, timeSeconds: 13 })).rejects.toThrow(RangeError);
    expect(mockNative.player.generateThumbnailsAsync).not.toHaveBeenCalled();
  });

  it('rejects when iOS returns no thumbnail', async () => {
    mockNative.player.generateThumbnailsAsync.mockResolvedValue([]);

    await expect((await openVideo()).readFrameImage(REQUEST)).rejects.toThrow('No thumbnail');
  });

  it('deletes the cache file that saveAsync writes', async () => {
    await (await openVideo()).readFrameImage(REQUEST);

    expect(cacheFile.exists).toBe(false);
  });

  it.each([
    ['succeeds', () => undefined],
    ['fails', () => mockNative.image.saveAsync.mockRejectedValue(new Error('Disk full'))],
  ])('releases every native reference when encoding %s', async (_outcome, prepareEncoder) => {
    prepareEncoder();

    await Promise.allSettled([(await openVideo()).readFrameImage(REQUEST)]);

    const { thumbnail, context, image } = mockNative;
    expect([thumbnail, context, image].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
  });
});

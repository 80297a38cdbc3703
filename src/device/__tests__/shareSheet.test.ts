import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createDeviceShareSheet } from '../shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const MINUTE_MS = 60_000;
const CSV_FILE = { fileName: 'Sports Day.csv', mimeType: 'text/csv', content: 'Nguyễn,10.00' };
const cacheDirectory = new Directory(Paths.cache, 'shared');
const { signal } = new AbortController();

function createFile(directory: Directory, name: string, content: string): File {
  const file = new File(directory, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

function createVideo() {
  return { fileUri: createFile(Paths.document, 'a1b2.mp4', 'frames').uri, fileName: '100m Heat 1.mp4' };
}

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.restoreAllMocks();
  jest.mocked(shareAsync).mockReset();
  if (cacheDirectory.exists) cacheDirectory.delete();
});

afterEach(() => jest.clearAllTimers());

describe('sharing', () => {
  it('moves the PDF to a file with the readable name', async () => {
    const { uri } = createFile(Paths.cache, 'random.pdf', '%PDF');

    await createDeviceShareSheet().sharePdf({ fileUri: uri, fileName: '4x100 A-B.pdf' });

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/4x100%20A-B\.pdf$/), {
      mimeType: 'application/pdf',
    });
    expect(getSharedFile().textSync()).toBe('%PDF');
    expect(new File(uri).exists).toBe(false);
  });

  it('writes a text file', async () => {
    await createDeviceShareSheet().shareTextFile(CSV_FILE);

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Sports%20Day\.csv$/), {
      mimeType: 'text/csv',
    });
    expect(getSharedFile().textSync()).toBe('Nguyễn,10.00');
  });

  it('passes plain text as a message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await createDeviceShareSheet().shareText('1 · Lane 3 · 10.00');

    expect(share).toHaveBeenCalledWith({ message: '1 · Lane 3 · 10.00' });
  });

  it('shares a named copy of the video', async () => {
    await createDeviceShareSheet().shareVideo(createVideo(), signal);

    expect(getSharedFile().uri).toMatch(/\/100m%20Heat%201\.mp4$/);
    expect(getSharedFile().textSync()).toBe('frames');
  });

  it('shares the original video when it has no fileName', async () => {
    const { fileUri } = createVideo();

    await createDeviceShareSheet().shareVideo({ fileUri, fileName: undefined }, signal);

    expect(shareAsync).toHaveBeenCalledWith(fileUri, { mimeType: 'video/mp4' });
  });

  it('copies a video once when it is shared twice', async () => {
    const copy = jest.spyOn(File.prototype, 'copy');
    const shareSheet = createDeviceShareSheet();

    await shareSheet.shareVideo(createVideo(), signal);
    await shareSheet.shareVideo(createVideo(), signal);

    expect(copy).toHaveBeenCalledTimes(1);
  });

  it('replaces a copy that was cut short', async () => {
    createFile(new Directory(cacheDirectory, 'a1b2.mp4'), '100m Heat 1.mp4', 'fra');

    await createDeviceShareSheet().shareVideo(createVideo(), signal);

    expect(getSharedFile().textSync()).toBe('frames');
  });

  it('opens no sheet when the signal is aborted during the copy', async () => {
    const controller = new AbortController();
    const sharing = createDeviceShareSheet().shareVideo(createVideo(), controller.signal);

    controller.abort();
    await sharing;

    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('temporary files', () => {
  it('keeps the file while the sheet is open', async () => {
    jest.mocked(shareAsync).mockReturnValue(new Promise(() => undefined));
    void createDeviceShareSheet().shareTextFile(CSV_FILE);

    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

    expect(getSharedFile().exists).toBe(true);
  });

  it.each([
    [14, true],
    [15, false],
  ])('%i minutes after the sheet closes, the existence of the file is %s', async (minuteCount, expected) => {
    await createDeviceShareSheet().shareTextFile(CSV_FILE);

    await jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);

    expect(getSharedFile().exists).toBe(expected);
  });

  it('deletes the copy of a video, never the original', async () => {
    const video = createVideo();
    await createDeviceShareSheet().shareVideo(video, signal);

    await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);

    expect(cacheDirectory.list()).toEqual([]);
    expect(new File(video.fileUri).exists).toBe(true);
  });

  it('restarts the retention when a video is shared again', async () => {
    const shareSheet = createDeviceShareSheet();
    await shareSheet.shareVideo(createVideo(), signal);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    await shareSheet.shareVideo(createVideo(), signal);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(getSharedFile().exists).toBe(true);
  });

  it('deletes the file of a share that failed', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('Another share request is being processed'));
    await expect(createDeviceShareSheet().shareTextFile(CSV_FILE)).rejects.toThrow('Another share request');

    await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);

    expect(cacheDirectory.list()).toEqual([]);
  });

  it.each([
    [20, false],
    [5, true],
  ])('at launch, the existence of a file shared %i minutes earlier is %s', async (minuteCount, expected) => {
    const file = createFile(new Directory(cacheDirectory, 'earlier'), 'Report.pdf', '%PDF');
    const modificationTime = Date.now() - minuteCount * MINUTE_MS;
    jest.spyOn(Directory.prototype, 'info').mockReturnValue({ exists: true, modificationTime });

    createDeviceShareSheet();
    await jest.advanceTimersByTimeAsync(0);

    expect(file.exists).toBe(expected);
  });
});

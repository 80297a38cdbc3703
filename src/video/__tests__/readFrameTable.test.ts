import { BufferSource, BufferTarget, Conversion, Input, MP4, Mp4OutputFormat, Output } from 'mediabunny';
import { readFileSync } from 'node:fs';

import { getFramePosition, measureFps } from '@/logic/frameTable';
import { convertTicksToHundredths } from '@/logic/raceTime';
import { InvalidVideoError } from '@/services/videoFiles';

import clipDescriptions from '../../../dev/clips/expected.json';
import { readFrameTable } from '../readFrameTable';

function readClip(clipName = 'finish-60fps.mp4'): Uint8Array {
  return new Uint8Array(readFileSync(`dev/clips/${clipName}`));
}

function readTableFromBytes(bytes: Uint8Array) {
  return readFrameTable({ sizeBytes: bytes.length, readRange: (start, end) => bytes.slice(start, end) });
}

/** The clips keep their index at the end. This moves it to the front, or splits it into fragments. */
async function remuxClip(fastStart: 'in-memory' | 'fragmented'): Promise<Uint8Array> {
  const input = new Input({ formats: [MP4], source: new BufferSource(readClip()) });
  const output = new Output({ format: new Mp4OutputFormat({ fastStart }), target: new BufferTarget() });
  await (await Conversion.init({ input, output, audio: { discard: true } })).execute();
  return new Uint8Array(output.target.buffer ?? []);
}

describe.each(Object.entries(clipDescriptions))('%s', (clipName, clip) => {
  it('has the expected size, timescale and frame count', async () => {
    const table = await readTableFromBytes(readClip(clipName));

    expect([table.widthPx, table.heightPx, table.timescale, table.frameTicks.length]).toEqual([
      clip.widthPx,
      clip.heightPx,
      clip.timescale,
      clip.frameCount,
    ]);
  });

  it('gives every lane its expected result', async () => {
    const table = await readTableFromBytes(readClip(clipName));
    const startTicks = getFramePosition(table, clip.startFrameIndex).timeTicks;

    const results = clip.lanes.map(({ frameIndex }) =>
      convertTicksToHundredths(getFramePosition(table, frameIndex).timeTicks - startTicks, table.timescale),
    );

    expect(results).toEqual(clip.lanes.map((lane) => lane.resultHundredths));
  });
});

it('measures 60 fps in the clip with dropped frames', async () => {
  expect(measureFps(await readTableFromBytes(readClip('finish-dropped-frames.mp4')))).toBe(60);
});

it.each([
  ['an empty file', async () => new Uint8Array(), 'The file is empty'],
  [
    'a text file',
    async () => new TextEncoder().encode('Event,Lane,Name\n100m,3,Zoe\n'),
    'not an MP4 or QuickTime video',
  ],
  ['a file truncated before its index', async () => readClip().slice(0, 300_000), 'incomplete'],
  [
    'a file truncated after its index',
    async () => (await remuxClip('in-memory')).slice(0, 300_000),
    'truncated',
  ],
])('rejects %s as an invalid video', async (_description, createBytes, expectedMessage) => {
  const reading = readTableFromBytes(await createBytes());

  await expect(reading).rejects.toBeInstanceOf(InvalidVideoError);
  await expect(reading).rejects.toThrow(expectedMessage);
});

it.each([200_000, 300_001, 412_345])(
  'keeps the whole fragments of a recording that ends at byte %i',
  async (byteCount) => {
    const table = await readTableFromBytes((await remuxClip('fragmented')).slice(0, byteCount));

    expect(table.frameTicks.length).toBeGreaterThanOrEqual(60);
  },
);

it('passes on a read error, which is not the fault of the content', async () => {
  const readError = new Error('EIO');

  await expect(readFrameTable({ sizeBytes: 1000, readRange: () => Promise.reject(readError) })).rejects.toBe(
    readError,
  );
});

it('reads under 5% of the file, so not its picture data', async () => {
  const bytes = readClip();
  const readRange = jest.fn((start: number, end: number) => bytes.slice(start, end));

  await readFrameTable({ sizeBytes: bytes.length, readRange });

  const readByteCount = readRange.mock.calls.reduce((sum, [start, end]) => sum + end - start, 0);
  expect(readByteCount / bytes.length).toBeLessThan(0.05);
});

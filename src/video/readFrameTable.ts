import { CustomSource, EncodedPacketSink, Input, type InputVideoTrack, MP4, QTFF } from 'mediabunny';

import type { FrameTable } from '@/logic/types';
import { InvalidVideoError } from '@/services/videoFiles';

export interface RangeReader {
  sizeBytes: number;
  /** `end` is exclusive. */
  readRange(start: number, end: number): Uint8Array | Promise<Uint8Array>;
}

const METADATA_ONLY = { metadataOnly: true };

/** Muxers differ slightly in whether the declared duration includes edit and composition offsets. */
const DURATION_TOLERANCE_SECONDS = 0.5;

async function readFrameTicks(track: InputVideoTrack, timescale: number): Promise<number[]> {
  const sink = new EncodedPacketSink(track);
  const ticks: number[] = [];
  let endSeconds = 0;
  let packet = await sink.getFirstPacket(METADATA_ONLY);
  while (packet) {
    // A negative timestamp belongs to a frame that the edit list hides.
    if (packet.timestamp >= 0) ticks.push(Math.round(packet.timestamp * timescale));
    endSeconds = Math.max(endSeconds, packet.timestamp + packet.duration);
    packet = await sink.getNextPacket(packet, METADATA_ONLY);
  }
  if (ticks.length === 0) throw new InvalidVideoError('The video track has no frames');

  // The sink stops silently at the end of the file. A fragmented file, which is what a killed iOS recording
  // leaves, declares no duration and keeps its readable frames.
  const declaredSeconds = (await track.getDurationFromMetadata()) ?? endSeconds;
  if (declaredSeconds - endSeconds > DURATION_TOLERANCE_SECONDS) {
    throw new InvalidVideoError(
      `The file is truncated at ${endSeconds.toFixed(2)} s of ${declaredSeconds.toFixed(2)} s`,
    );
  }
  // Packets are in decode order, which differs from presentation order when there are B-frames.
  ticks.sort((first, second) => first - second);
  // Two samples with one timestamp are displayed as one frame.
  return ticks.filter((value, index) => value !== ticks[index - 1]);
}

async function parseFrameTable(input: Input): Promise<FrameTable> {
  if (!(await input.canRead())) throw new InvalidVideoError('The file is not an MP4 or QuickTime video');
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new InvalidVideoError('The file has no video track');
  const timescale = await track.getTimeResolution();
  return {
    timescale,
    frameTicks: await readFrameTicks(track, timescale),
    widthPx: await track.getDisplayWidth(),
    heightPx: await track.getDisplayHeight(),
    rotationDegrees: await track.getRotation(),
  };
}

/**
 * Reads the container's index only, never the picture data. It rejects with the reader's own error when a
 * read fails, and with `InvalidVideoError` when the content is at fault.
 */
export async function readFrameTable({ sizeBytes, readRange }: RangeReader): Promise<FrameTable> {
  if (sizeBytes === 0) throw new InvalidVideoError('The file is empty');

  const readErrors: unknown[] = [];
  const source = new CustomSource({
    getSize: () => sizeBytes,
    async read(start, end) {
      try {
        return await readRange(start, end);
      } catch (error) {
        readErrors.push(error);
        throw error;
      }
    },
  });
  const input = new Input({ formats: [MP4, QTFF], source });
  try {
    return await parseFrameTable(input);
  } catch (error) {
    if (readErrors.length > 0) throw readErrors[0];
    if (error instanceof InvalidVideoError) throw error;
    throw new InvalidVideoError(`The file is truncated or damaged (${String(error)})`, { cause: error });
  } finally {
    input.dispose();
  }
}

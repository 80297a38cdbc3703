import type { RangeReader } from '@/video/readFrameTable';

export function createBlobReader(blob: Blob): RangeReader {
  return {
    sizeBytes: blob.size,
    readRange: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
  };
}

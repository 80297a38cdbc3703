import type { FrameTable } from '@/logic/types';
import type { VideoFiles } from '@/services/videoFiles';

export type LoadFrameTable = (videoUri: string) => Promise<FrameTable>;

/** Keeps the most recent table, so that Camera, Review, Results and the PDF parse a race's file once. */
export function createFrameTableCache(videoFiles: VideoFiles): LoadFrameTable {
  let cached: { videoUri: string; table: FrameTable } | undefined;
  return async (videoUri) => {
    if (cached?.videoUri === videoUri) return cached.table;
    const table = await videoFiles.readFrameTable(videoUri);
    cached = { videoUri, table };
    return table;
  };
}

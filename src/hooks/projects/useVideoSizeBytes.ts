import { useEffect, useState } from 'react';

import { listRecordingUris } from '@/logic/projectSummary';
import type { RaceRecord } from '@/logic/types';
import { useServices } from '@/services/ServicesContext';
import type { VideoFiles } from '@/services/videoFiles';

/** The phone reads a file's size synchronously, so the loop yields after this many files. */
const BATCH_SIZE = 50;

/** A finished recording never changes, so each file is read once for the lifetime of `sizesByUri`. */
async function sumVideoSizes(
  races: readonly RaceRecord[],
  videoFiles: VideoFiles,
  sizesByUri: Map<string, number>,
): Promise<number> {
  let totalBytes = 0;
  for (const videoUri of races.flatMap(listRecordingUris)) {
    let sizeBytes = sizesByUri.get(videoUri);
    if (sizeBytes === undefined) {
      sizeBytes = (await videoFiles.getSizeBytes(videoUri)) ?? 0;
      sizesByUri.set(videoUri, sizeBytes);
      if (sizesByUri.size % BATCH_SIZE === 0) await new Promise((resolve) => setTimeout(resolve, 0));
    }
    totalBytes += sizeBytes;
  }
  return totalBytes;
}

/** The total size of the races' videos. Undefined until it is known, and when a size cannot be read. */
export function useVideoSizeBytes(races: readonly RaceRecord[]): number | undefined {
  const { videoFiles } = useServices();
  const [sizesByUri] = useState(() => new Map<string, number>());
  const [totalBytes, setTotalBytes] = useState<number>();

  useEffect(() => {
    let isCurrent = true;
    function publishTotal(sizeBytes: number | undefined) {
      if (isCurrent) setTotalBytes(sizeBytes);
    }
    sumVideoSizes(races, videoFiles, sizesByUri).then(publishTotal, () => publishTotal(undefined));
    return () => {
      isCurrent = false;
    };
  }, [races, videoFiles, sizesByUri]);

  return totalBytes;
}

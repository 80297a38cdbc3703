import type { SeekRule } from '@/logic/playerTime';
import { createPlaybackStore } from '@/store/playbackStore';

import { buildFrameTable } from './builders';
import { createFakeVideoPlayer } from './fakes/fakeVideoPlayer';
import { createInMemoryVideoFiles } from './fakes/inMemoryVideoFiles';

/** A ready playback store on a fake player, paused on `frameIndex`, with the seek count at 0. */
export async function openPlayback(seekRule: SeekRule, frameIndex = 0, frameTable = buildFrameTable()) {
  const videoFiles = createInMemoryVideoFiles();
  videoFiles.files.set('race.mp4', { sizeBytes: 1, frameTable });
  const service = createFakeVideoPlayer(videoFiles);
  service.seekRule = seekRule;
  const playback = createPlaybackStore(service, videoFiles.resolveUri('race.mp4'), frameTable, frameIndex);
  await Promise.resolve();
  const player = service.getPlayer();
  player.seekCount = 0;
  return { playback, player };
}

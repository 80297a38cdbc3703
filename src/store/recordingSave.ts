import { abandonRecording, attachRecording } from '@/logic/recording';
import type { FrameTable, PendingRecording, RecordedRace } from '@/logic/types';
import type { Services } from '@/services/services';
import { InvalidVideoError } from '@/services/videoFiles';

import type { AppStores } from './appStores';

/** The race whose recording is saved, and what saving needs. */
export interface RecordingContext {
  raceId: string;
  stores: AppStores;
  services: Pick<Services, 'videoFiles' | 'getTimestampMs'>;
}

/** After `failed` the file is untouched, and the save can be repeated. */
export type SaveOutcome = { status: 'saved'; race: RecordedRace } | { status: 'lost' | 'failed' };

export function findUnsavedRecording({ raceId, stores }: RecordingContext): PendingRecording | undefined {
  return (
    stores.unsavedRecordings.get(raceId) ?? stores.library.getState().races.get(raceId)?.pendingRecording
  );
}

/** Holds `recording` in memory as well, so that a failed write loses nothing while the app runs. */
export async function storePendingRecording(
  { raceId, stores }: RecordingContext,
  recording: PendingRecording,
): Promise<void> {
  stores.unsavedRecordings.set(raceId, recording);
  await stores.library.editRace(raceId, (race) => ({
    ok: true,
    record: race.pendingRecording === recording ? race : { ...race, pendingRecording: recording },
  }));
}

/** A file stays listed on the race until it is gone, so the next launch repeats a deletion that fails here. */
export async function deleteObsoleteVideos({ raceId, stores, services }: RecordingContext): Promise<void> {
  const videoUris = stores.library.getState().races.get(raceId)?.obsoleteVideoUris ?? [];
  const deletions = await Promise.allSettled(videoUris.map((uri) => services.videoFiles.deleteVideo(uri)));
  const deletedUris = videoUris.filter((_, index) => deletions[index]?.status === 'fulfilled');
  if (deletedUris.length === 0) return;
  await stores.library.editRace(raceId, (race) => {
    const remainingUris = race.obsoleteVideoUris?.filter((uri) => !deletedUris.includes(uri));
    return {
      ok: true,
      record: { ...race, obsoleteVideoUris: remainingUris?.length ? remainingUris : undefined },
    };
  });
}

/** Deletes the recording's file. Resolves false, with the file untouched, when the race cannot be written. */
export async function discardRecording(
  context: RecordingContext,
  recording: PendingRecording,
): Promise<boolean> {
  const { raceId, stores } = context;
  const edit = await stores.library.editRace(raceId, (race) => ({
    ok: true,
    record: abandonRecording(race, recording),
  }));
  if (!edit.ok) return false;
  stores.unsavedRecordings.delete(raceId);
  await deleteObsoleteVideos(context);
  return true;
}

async function readRecordedFile(
  { stores, services: { videoFiles } }: RecordingContext,
  videoUri: string,
  isFileClosed: boolean,
): Promise<FrameTable | 'lost' | 'failed'> {
  try {
    if ((await videoFiles.getSizeBytes(videoUri)) === null) return 'lost';
    // An open file can still grow, so its table must stay out of the cache.
    return await (isFileClosed ? stores.loadFrameTable(videoUri) : videoFiles.readFrameTable(videoUri));
  } catch (error) {
    // Android writes the index when it closes the file, so an open file without frames is not lost yet.
    return error instanceof InvalidVideoError && isFileClosed ? 'lost' : 'failed';
  }
}

/** The one path from a recorded file to a recorded race, after a stop and at launch. It never rejects. */
export async function saveRecording(
  context: RecordingContext,
  recording: PendingRecording,
  isFileClosed: boolean,
): Promise<SaveOutcome> {
  const { raceId, stores, services } = context;
  const table = await readRecordedFile(context, recording.videoUri, isFileClosed);
  if (table === 'lost') {
    await discardRecording(context, recording);
    stores.unsavedRecordings.delete(raceId);
    return { status: 'lost' };
  }
  if (table === 'failed') {
    await storePendingRecording(context, recording);
    return { status: 'failed' };
  }

  const edit = await stores.library.editRace(raceId, (race) => ({
    ok: true,
    record: attachRecording(race, recording, table, services.getTimestampMs()),
  }));
  if (!edit.ok) return { status: 'failed' };
  stores.unsavedRecordings.delete(raceId);
  await deleteObsoleteVideos(context);
  return { status: 'saved', race: edit.record };
}

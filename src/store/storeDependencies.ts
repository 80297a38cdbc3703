import type { PendingRecording, RaceRecord } from '@/logic/types';
import type { Services } from '@/services/services';
import type { Repository } from '@/storage/repository';
import type { EnqueueTask } from '@/storage/serialQueue';

export interface StoreDependencies {
  services: Pick<Services, 'videoFiles' | 'system' | 'getTimestampMs' | 'createId'>;
  repository: Repository;
  /** The one queue through which every load and write passes. */
  enqueueTask: EnqueueTask;
  unsavedRecordings: ReadonlyMap<string, PendingRecording>;
  onWriteFailure(error: unknown): void;
}

/** Resolves false after reporting a rejected write. */
export async function attemptWrite(
  write: Promise<void>,
  { onWriteFailure }: StoreDependencies,
): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    onWriteFailure(error);
    return false;
  }
}

/** The race with a recording that is held only in memory, so that deleting the race deletes that file too. */
export function includeUnsavedRecording(
  race: RaceRecord,
  { unsavedRecordings }: StoreDependencies,
): RaceRecord {
  return { ...race, pendingRecording: unsavedRecordings.get(race.id) ?? race.pendingRecording };
}

import type { AppStores } from './appStores';
import { deleteObsoleteVideos, type RecordingContext, saveRecording } from './recordingSave';

export interface RecoveryOutcome {
  raceId: string;
  /** `unsaved` means that a read or a write failed. The file and the pending recording are kept. */
  status: 'recovered' | 'lost' | 'unsaved';
}

const RECOVERY_STATUSES = { saved: 'recovered', lost: 'lost', failed: 'unsaved' } as const;

/** Saves the recordings, and finishes the deletions, that the previous run left incomplete. It never rejects. */
export async function recoverPendingRecordings(
  stores: AppStores,
  services: RecordingContext['services'],
): Promise<RecoveryOutcome[]> {
  const outcomes: RecoveryOutcome[] = [];
  for (const race of stores.library.getState().races.values()) {
    const context = { raceId: race.id, stores, services };
    if (race.obsoleteVideoUris) await deleteObsoleteVideos(context);
    if (!race.pendingRecording) continue;
    const { status } = await saveRecording(context, race.pendingRecording, true);
    outcomes.push({ raceId: race.id, status: RECOVERY_STATUSES[status] });
  }
  return outcomes;
}

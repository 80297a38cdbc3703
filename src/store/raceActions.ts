import { createDraftRace } from '@/logic/race';
import type {
  Athlete,
  DraftRace,
  RaceDetails,
  RaceEdit,
  RaceRecord,
  RecordedRace,
  Rejection,
} from '@/logic/types';
import { purgeRecords } from '@/storage/deletion';

import { addRecords, type LibraryApi, removeRecords } from './libraryState';
import { attemptWrite, includeUnsavedRecording, type StoreDependencies } from './storeDependencies';

/** `writeFailed` has already been reported when the caller receives it. */
export type StoreFailure = Rejection<'writeFailed' | 'raceNotFound'>;

export interface RaceActions {
  /** Stops at the first failed write, reports it, and resolves the drafts that were stored. */
  createDraftRaces(projectId: string, detailsList: readonly RaceDetails[]): Promise<DraftRace[]>;
  /** Skips races that are no longer drafts. Stops at the first failed write, and resolves the number stored. */
  replaceDraftAthletes(updates: readonly { raceId: string; athletes: Athlete[] }[]): Promise<number>;
  /** Applies `applyEdit` to the latest record once earlier writes are done, writes one key, then publishes. */
  editRace<Race extends RaceRecord, Failure extends Rejection = never>(
    raceId: string,
    applyEdit: (race: RaceRecord) => RaceEdit<Race, Failure>,
  ): Promise<RaceEdit<Race, Failure | StoreFailure>>;
  /** As `editRace`. A draft gives `raceNotFound`. */
  editRecordedRace<Failure extends Rejection = never>(
    raceId: string,
    applyEdit: (race: RecordedRace) => RaceEdit<RecordedRace, Failure>,
  ): Promise<RaceEdit<RecordedRace, Failure | StoreFailure>>;
  /** Also deletes the race's videos. Resolves false after reporting a failed write. */
  deleteRace(raceId: string): Promise<boolean>;
}

const RACE_NOT_FOUND: StoreFailure = { ok: false, error: 'raceNotFound' };
const WRITE_FAILED: StoreFailure = { ok: false, error: 'writeFailed' };

export function createRaceActions(
  { getState, setState }: LibraryApi,
  dependencies: StoreDependencies,
): RaceActions {
  const { services, repository, enqueueTask } = dependencies;

  const writeRace = (race: RaceRecord) => attemptWrite(repository.putRace(race), dependencies);

  /** Publishes once for the whole batch, so that its cost stays linear. */
  async function saveDrafts(drafts: readonly DraftRace[]): Promise<DraftRace[]> {
    const savedDrafts: DraftRace[] = [];
    for (const draft of drafts) {
      if (!(await writeRace(draft))) break;
      savedDrafts.push(draft);
    }
    setState({ races: addRecords<RaceRecord>(getState().races, savedDrafts) });
    return savedDrafts;
  }

  async function commitEdit<Race extends RaceRecord, Failure extends Rejection>(
    race: RaceRecord,
    edit: RaceEdit<Race, Failure>,
  ): Promise<RaceEdit<Race, Failure | StoreFailure>> {
    if (!edit.ok || edit.record === race) return edit;
    if (!(await writeRace(edit.record))) return WRITE_FAILED;
    setState({ races: addRecords<RaceRecord>(getState().races, [edit.record]) });
    return edit;
  }

  return {
    createDraftRaces: (projectId, detailsList) =>
      enqueueTask(async () => {
        if (!getState().projects.has(projectId)) return [];
        // `createdAt` orders races, so it increases strictly, also within a batch or after a clock change.
        const firstCreatedAt = [...getState().races.values()].reduce(
          (timestamp, race) => Math.max(timestamp, race.createdAt + 1),
          services.getTimestampMs(),
        );
        return saveDrafts(
          detailsList.map((details, index) =>
            createDraftRace(
              { id: services.createId(), projectId, createdAt: firstCreatedAt + index },
              details,
            ),
          ),
        );
      }),

    replaceDraftAthletes: (updates) =>
      enqueueTask(async () => {
        const drafts = updates.flatMap(({ raceId, athletes }) => {
          const race = getState().races.get(raceId);
          return race?.status === 'draft' ? [{ ...race, athletes, laneCount: athletes.length }] : [];
        });
        return (await saveDrafts(drafts)).length;
      }),

    editRace: (raceId, applyEdit) =>
      enqueueTask(async () => {
        const race = getState().races.get(raceId);
        return race ? commitEdit(race, applyEdit(race)) : RACE_NOT_FOUND;
      }),

    editRecordedRace: (raceId, applyEdit) =>
      enqueueTask(async () => {
        const race = getState().races.get(raceId);
        return race && race.status !== 'draft' ? commitEdit(race, applyEdit(race)) : RACE_NOT_FOUND;
      }),

    deleteRace: (raceId) =>
      enqueueTask(async () => {
        const storedRace = getState().races.get(raceId);
        if (!storedRace) return true;
        const race = includeUnsavedRecording(storedRace, dependencies);
        if (!(await writeRace({ ...race, deletedAt: services.getTimestampMs() }))) return false;

        setState({ races: removeRecords(getState().races, [race]) });
        // The tombstone makes the next launch repeat a purge that fails here.
        await Promise.allSettled([
          purgeRecords({ projects: [], races: [race] }, repository, services.videoFiles),
        ]);
        return true;
      }),
  };
}

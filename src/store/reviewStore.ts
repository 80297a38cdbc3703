import { createStore, type StoreApi } from 'zustand/vanilla';

import { putReviewSession } from '@/logic/reviewSessions';
import type { RaceEdit, RecordedRace, Rejection, ReviewSession } from '@/logic/types';
import { canRevertEdit, revertEdit, type UndoEntry, type UndoSubject } from '@/logic/undo';
import type { Services } from '@/services/services';
import { createSerialQueue } from '@/storage/serialQueue';

import type { LibraryStore } from './libraryStore';
import type { StoreFailure } from './raceActions';

interface ReviewState {
  /** Oldest first. */
  undoEntries: readonly UndoEntry[];
}

/** One visit to Review: its edits, their undo history, and the ReviewSession that records them. */
export interface ReviewStore extends Omit<StoreApi<ReviewState>, 'setState'> {
  /** Stores the session without `closedAt`, so that the visit is on record even if the app is killed. */
  openSession(): Promise<void>;
  closeSession(): Promise<void>;
  /** Stores an undoable edit. A lane mark is counted on the session in the same write. */
  applyEdit<Failure extends Rejection = never>(
    subject: UndoSubject,
    editRace: (race: RecordedRace) => RaceEdit<RecordedRace, Failure>,
  ): Promise<RaceEdit<RecordedRace, Failure | StoreFailure>>;
  /** Resolves the subject of the reverted edit, or undefined when nothing was reverted. */
  undoEdit(): Promise<UndoSubject | undefined>;
}

export function createReviewStore(
  library: LibraryStore,
  services: Pick<Services, 'createId' | 'getTimestampMs'>,
  raceId: string,
): ReviewStore {
  const { setState, ...store } = createStore<ReviewState>(() => ({ undoEntries: [] }));
  // The history changes after a write succeeds, so each task waits for the one before it to finish.
  const enqueueTask = createSerialQueue();
  const newSession: ReviewSession = {
    id: services.createId(),
    openedAt: services.getTimestampMs(),
    marksChanged: 0,
  };

  /** The session is absent from the race when the write that opened it failed. */
  const getSession = (race: RecordedRace) =>
    race.reviewSessions.find(({ id }) => id === newSession.id) ?? newSession;

  function countEdit(race: RecordedRace, subject: UndoSubject): RecordedRace {
    if (subject.kind !== 'laneMark') return race;
    const session = getSession(race);
    return putReviewSession(race, { ...session, marksChanged: session.marksChanged + 1 });
  }

  async function storeClosedAt(closedAt: number | undefined): Promise<void> {
    await enqueueTask(() =>
      library.editRecordedRace(raceId, (race) => {
        const session = getSession(race);
        const isStored = session !== newSession && session.closedAt === closedAt;
        return { ok: true, record: isStored ? race : putReviewSession(race, { ...session, closedAt }) };
      }),
    );
  }

  return {
    ...store,
    openSession: () => storeClosedAt(undefined),
    closeSession: () => storeClosedAt(services.getTimestampMs()),

    applyEdit: (subject, editRace) =>
      enqueueTask(async () => {
        let entry: UndoEntry | undefined;
        const result = await library.editRecordedRace(raceId, (race) => {
          const edit = editRace(race);
          if (!edit.ok || edit.record === race) return edit;
          entry = { subject, before: race, after: edit.record };
          return { ok: true, record: countEdit(edit.record, subject) };
        });
        if (result.ok && entry) setState({ undoEntries: [...store.getState().undoEntries, entry] });
        return result;
      }),

    undoEdit: () =>
      enqueueTask(async () => {
        const { undoEntries } = store.getState();
        const entry = undoEntries.at(-1);
        if (!entry) return undefined;
        const result = await library.editRecordedRace<Rejection<'staleEdit'>>(raceId, (race) =>
          canRevertEdit(race, entry)
            ? { ok: true, record: countEdit(revertEdit(race, entry), entry.subject) }
            : { ok: false, error: 'staleEdit' },
        );
        if (!result.ok) return undefined;
        setState({ undoEntries: undoEntries.slice(0, -1) });
        return entry.subject;
      }),
  };
}

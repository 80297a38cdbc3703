import { applyResultChanges } from './race';
import type { RecordedRace } from './types';

export type UndoSubject = { kind: 'laneMark'; lane: number } | { kind: 'start' | 'bookmark' };

/** One edit, as the records on either side of it. Records are immutable, so the two share their other fields. */
export interface UndoEntry {
  subject: UndoSubject;
  before: RecordedRace;
  after: RecordedRace;
}

/** False once another screen has changed the lanes or the marks: reverting would then discard that change. */
export function canRevertEdit(race: RecordedRace, { after }: UndoEntry): boolean {
  return race.laneMarks === after.laneMarks && race.athletes === after.athletes;
}

export function revertEdit(race: RecordedRace, { subject, before }: UndoEntry): RecordedRace {
  switch (subject.kind) {
    case 'bookmark':
      return { ...race, bookmarks: before.bookmarks };
    case 'laneMark':
      return applyResultChanges(race, { laneMarks: before.laneMarks, athletes: before.athletes });
    case 'start': {
      const { startMethod, startFrameIndex, startTimeTicks, startOffsetMs } = before;
      return applyResultChanges(race, { startMethod, startFrameIndex, startTimeTicks, startOffsetMs });
    }
  }
}

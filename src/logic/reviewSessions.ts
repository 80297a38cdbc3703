import type { RecordedRace, ReviewSession } from './types';

/** Sessions that changed no mark are kept up to this count. The others are the audit trail, and all stay. */
const MAX_EMPTY_SESSION_COUNT = 20;

function dropOldestEmptySessions(sessions: readonly ReviewSession[]): ReviewSession[] {
  const emptySessions = sessions.filter((session) => session.marksChanged === 0);
  const excessSessions = new Set(emptySessions.slice(0, -MAX_EMPTY_SESSION_COUNT));
  return sessions.filter((session) => !excessSessions.has(session));
}

/** Replaces the session that has the same id, or else appends it. The race keeps its status. */
export function putReviewSession(race: RecordedRace, session: ReviewSession): RecordedRace {
  const otherSessions = race.reviewSessions.filter(({ id }) => id !== session.id);
  return { ...race, reviewSessions: dropOldestEmptySessions([...otherSessions, session]) };
}

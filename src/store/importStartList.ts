import type { PlannedRace } from '@/logic/startList/planImport';
import type { FrameRate } from '@/logic/types';

import type { RaceActions } from './raceActions';

/** Resolves the number of races written. After a failed write, a new plan holds only the remaining races. */
export async function importStartList(
  library: RaceActions,
  projectId: string,
  plan: readonly PlannedRace[],
  requestedFps: FrameRate,
): Promise<number> {
  const newRaces = plan
    .filter(({ action }) => action === 'create')
    .map(({ eventName, athletes }) => ({ eventName, athletes, requestedFps }));
  const updates = plan.flatMap(({ action, existingRace, athletes }) =>
    action === 'update' ? [{ raceId: existingRace.id, athletes }] : [],
  );

  const drafts = await library.createDraftRaces(projectId, newRaces);
  if (drafts.length < newRaces.length) return drafts.length;
  return drafts.length + (await library.replaceDraftAthletes(updates));
}

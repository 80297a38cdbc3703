import { useMemo } from 'react';

import { type EventGroup, groupRacesByEvent } from '@/logic/eventGroups';

import { useProjectRaces } from './useLibrary';

export function useEventGroup(projectId: string, groupKey: string): EventGroup | undefined {
  const races = useProjectRaces(projectId);
  return useMemo(() => groupRacesByEvent(races).find(({ key }) => key === groupKey), [races, groupKey]);
}

import { type Href, router } from 'expo-router';

import type { RaceRecord } from '@/logic/types';

type RaceScreen = 'setup' | 'camera' | 'review' | 'results';

export function getProjectPath(projectId: string): `/projects/${string}` {
  return `/projects/${projectId}`;
}

export function getRacePath(raceId: string, screen: RaceScreen): `/races/${string}` {
  return `/races/${raceId}/${screen}`;
}

/** A draft opens Race Setup, and any other race Review. An unsaved recording opens Camera, which saves it. */
export function openRace(race: RaceRecord): void {
  const screen = race.status === 'draft' ? 'setup' : 'review';
  router.navigate(getRacePath(race.id, race.pendingRecording ? 'camera' : screen));
}

/** A screen that was opened by a link has no history, so it is replaced by its parent. */
export function navigateBack(parentPath: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentPath);
}

import { type Href, router } from 'expo-router';

import type { RaceRecord } from '@/logic/types';

import { useAppStores } from './useAppStores';

type RaceScreen = 'setup' | 'camera' | 'review' | 'results';

export function getProjectPath(projectId: string): `/projects/${string}` {
  return `/projects/${projectId}`;
}

export function getRacePath(raceId: string, screen: RaceScreen): `/races/${string}` {
  return `/races/${raceId}/${screen}`;
}

/** A draft opens Race Setup, and any other race Review. An unsaved recording opens Camera, which saves it. */
export function useOpenRace(): (race: RaceRecord) => void {
  const { unsavedRecordings } = useAppStores();
  return (race) => {
    const hasUnsavedRecording = race.pendingRecording !== undefined || unsavedRecordings.has(race.id);
    const screen = race.status === 'draft' ? 'setup' : 'review';
    router.navigate(getRacePath(race.id, hasUnsavedRecording ? 'camera' : screen));
  };
}

/** A screen that was opened by a link has no history, so it is replaced by its parent. */
export function navigateBack(parentPath: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentPath);
}

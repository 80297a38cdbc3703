import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { createBlankHeat, createNextHeatName, createRepeatedHeat, findNextDraft } from '@/logic/nextHeat';
import type { RaceRecord, RecordedRace } from '@/logic/types';
import { selectProjectRaces } from '@/store/libraryState';

import { getProjectPath, getRacePath } from './navigation';
import { useAppStores } from './useAppStores';

export interface NextHeatActions {
  /** Opens Camera for the next draft, or else for a new heat with blank names. */
  openNextHeat(): Promise<void>;
  /** Opens Camera for a new heat with the same names. */
  repeatHeat(): Promise<void>;
}

export function useNextHeat(race: RecordedRace): NextHeatActions {
  const { t } = useTranslation();
  const { library } = useAppStores();
  // Stays set after a success: the screen still receives taps while it animates out.
  const isLeavingRef = useRef(false);

  const getProjectRaces = () => selectProjectRaces(library.getState(), race.projectId);

  async function storeHeat(createHeat: typeof createBlankHeat): Promise<RaceRecord | undefined> {
    const existingEventNames = getProjectRaces().map(({ eventName }) => eventName);
    const eventName = createNextHeatName(race.eventName, existingEventNames, t('common.heat'));
    const [draft] = await library.createDraftRaces(race.projectId, [createHeat(race, eventName)]);
    return draft;
  }

  async function openCamera(getDraft: () => Promise<RaceRecord | undefined>): Promise<void> {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    const draft = await getDraft();
    if (!draft) {
      isLeavingRef.current = false;
      return;
    }
    // Returning to the project first keeps the stack at one depth and releases the video player.
    router.dismissTo(getProjectPath(race.projectId));
    router.push(`${getRacePath(draft.id, 'camera')}?lineFrom=${race.id}`);
  }

  return {
    openNextHeat: () =>
      openCamera(async () => findNextDraft(race, getProjectRaces()) ?? storeHeat(createBlankHeat)),
    repeatHeat: () => openCamera(() => storeHeat(createRepeatedHeat)),
  };
}

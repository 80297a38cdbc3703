import { act, screen } from '@testing-library/react-native';

import type { RecordedRace, Settings } from '@/logic/types';

import { buildRaceRecord } from './builders';
import { readStoredRace, renderApp } from './renderApp';
import { createSeededServices, type TestServices } from './testServices';

export const REVIEW_PATH = '/races/race-1/review';

export async function readRecordedRace(services: TestServices): Promise<RecordedRace> {
  const race = await readStoredRace(services);
  if (!race || race.status === 'draft') throw new Error('race-1 is not a recorded race');
  return race;
}

/** Opens Review on one recorded race, and resolves once the video is ready on `frameIndex`. */
export async function renderReview({
  race,
  settings,
  frameIndex = 0,
}: { race?: Partial<RecordedRace>; settings?: Partial<Settings>; frameIndex?: number } = {}) {
  const services = await createSeededServices({ races: [buildRaceRecord(race)], settings });
  const app = await renderApp(services, `${REVIEW_PATH}?frame=${frameIndex}`);
  await screen.findByText(`Frame ${frameIndex}`);
  const player = services.videoPlayer.getPlayer();
  return {
    ...app,
    services,
    player,
    readRace: () => readRecordedRace(services),
    pressButton: (name: string | RegExp) => app.user.press(screen.getByRole('button', { name })),
    advancePlayback: (elapsedSeconds: number) => act(() => player.advancePlayback(elapsedSeconds)),
  };
}

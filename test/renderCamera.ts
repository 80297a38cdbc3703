import { act, screen } from '@testing-library/react-native';

import type { AppState } from '@/services/system';

import { buildDraftRace } from './builders';
import { renderApp } from './renderApp';
import { createSeededServices, type TestServices } from './testServices';

export const CAMERA_PATH = '/races/race-1/camera';
export const REVIEW_PATH = '/races/race-1/review';

export function createDraftServices(): Promise<TestServices> {
  return createSeededServices({ races: [buildDraftRace()] });
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app on Camera, and waits until the screen has settled. */
export async function renderCamera(services: TestServices, url = CAMERA_PATH) {
  const app = await renderApp(services, url);
  await advanceTime(0);

  async function pressButton(name: string | RegExp): Promise<void> {
    await app.user.press(screen.getByRole('button', { name }));
    await advanceTime(0);
  }

  return {
    ...app,
    pressButton,
    async recordAndStop() {
      await pressButton('Record');
      await pressButton('Stop recording');
    },
    async emitAppState(appState: AppState) {
      act(() => services.system.emitAppState(appState));
      await advanceTime(0);
    },
  };
}

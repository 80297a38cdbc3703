import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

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

  /** Waits for Stop to be enabled first. */
  async function pressStop(): Promise<void> {
    await advanceTime(500);
    await pressButton('Stop recording');
  }

  return {
    ...app,
    pressButton,
    pressStop,
    async recordAndStop() {
      await pressButton('Record');
      await pressStop();
    },
    async emitAppState(appState: AppState) {
      act(() => services.system.emitAppState(appState));
      await advanceTime(0);
    },
  };
}

export async function renderRecording() {
  const services = await createDraftServices();
  const app = await renderCamera(services);
  await app.pressButton('Record');
  return { services, ...app };
}

/** Opens Camera above Project Detail, so that Back has a screen to go to. */
export async function pushCamera(services: TestServices) {
  const app = await renderCamera(services, '/projects/project-1');
  act(() => router.push(CAMERA_PATH));
  await advanceTime(0);
  return app;
}

export async function pressBack(): Promise<void> {
  act(() => router.back());
  await advanceTime(0);
}

import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/app/AppProviders';
import type { RaceRecord } from '@/logic/types';
import { createRepository } from '@/storage/repository';

import type { TestServices } from './testServices';

/** Launches the whole app on `services` at `initialUrl`. The router's renderer turns on fake timers. */
export async function renderApp(services: TestServices, initialUrl = '/') {
  const { getPathname, getSearchParams } = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await waitFor(() => expect(screen.queryByTestId('splash')).not.toBeOnTheScreen());
  return { user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }), getPathname, getSearchParams };
}

/** The race as the next launch would read it. */
export function readStoredRace(services: TestServices, raceId = 'race-1'): Promise<RaceRecord | undefined> {
  return createRepository(services.keyValueStore).getRace(raceId);
}

import { screen } from '@testing-library/react-native';

import { buildDraftRace } from '../builders';
import { renderApp } from '../renderApp';
import { createSeededServices } from '../testServices';

async function createUnreadableServices() {
  const services = await createSeededServices({ races: [buildDraftRace()] });
  services.keyValueStore.shouldFailRead = () => true;
  return services;
}

it('shows an error, not the empty state, when the read at launch fails', async () => {
  await renderApp(await createUnreadableServices());

  expect(screen.getByText('Your races could not be opened')).toBeOnTheScreen();
  expect(screen.queryByText('No projects yet')).toBeNull();
});

it('opens the projects when Retry succeeds', async () => {
  const services = await createUnreadableServices();
  const { user } = await renderApp(services);
  services.keyValueStore.shouldFailRead = () => false;

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Summer Sports Day')).toBeOnTheScreen();
});

it('keeps a video that no record names', async () => {
  const services = await createSeededServices({ races: [buildDraftRace()] });
  services.videoFiles.files.set('unreferenced.mp4', { sizeBytes: 1e6 });

  await renderApp(services);

  expect(services.videoFiles.files.has('unreferenced.mp4')).toBe(true);
});

it('tells the user about a corrupt record', async () => {
  const services = await createSeededServices({ races: [buildDraftRace()] });
  services.keyValueStore.values.set('race:corrupt', '{"schemaVersion":1,"da');

  await renderApp(services);

  expect(screen.getByText('1 record could not be read')).toBeOnTheScreen();
});

it.each([
  '/unknown',
  '/projects/unknown',
  '/projects/unknown/new-race',
  '/projects/unknown/import',
  '/projects/unknown/ranking',
  '/races/unknown/setup',
  '/races/unknown/camera',
  '/races/unknown/review',
  '/races/unknown/results',
])('shows the not-found state for %s', async (url) => {
  await renderApp(await createSeededServices({}), url);

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

it('applies the stored appearance to the system surfaces', async () => {
  const services = await createSeededServices({ settings: { appearance: 'light' } });

  await renderApp(services);

  expect(services.system.appearance).toBe('light');
});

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

it('tells the user about a corrupt record', async () => {
  const services = await createSeededServices({ races: [buildDraftRace()] });
  services.keyValueStore.values.set('race:corrupt', '{"schemaVersion":1,"da');

  await renderApp(services);

  expect(screen.getByText('1 record could not be read')).toBeOnTheScreen();
});

it('shows the not-found state for an unknown route', async () => {
  await renderApp(await createSeededServices({}), '/unknown');

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

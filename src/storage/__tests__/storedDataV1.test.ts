import { computeResults } from '@/logic/results';

import { createInMemoryKeyValueStore } from '../../../test/fakes/inMemoryKeyValueStore';
import storedData from '../../../test/fixtures/stored-data-v1.json';
import { createRepository } from '../repository';

// The fixture is what release 1.0.0 stores. Never edit it: a new schema version adds a migration and its own fixture.
function openStoredData() {
  const store = createInMemoryKeyValueStore();
  for (const [key, value] of Object.entries(storedData)) store.values.set(key, JSON.stringify(value));
  return createRepository(store);
}

it('opens the settings whole', async () => {
  expect(await openStoredData().getSettings()).toEqual(storedData.settings.data);
});

it.each(['sports-day', 'training'] as const)('opens the project %s whole', async (projectId) => {
  expect(await openStoredData().getProject(projectId)).toEqual(storedData[`project:${projectId}`].data);
});

it.each(['reviewed', 'recorded', 'draft'] as const)('opens the %s race whole', async (raceId) => {
  expect(await openStoredData().getRace(raceId)).toEqual(storedData[`race:${raceId}`].data);
});

it('computes the same results from the reviewed race', async () => {
  const race = await openStoredData().getRace('reviewed');

  const rows = race?.status === 'reviewed' ? computeResults(race, 'hundredth') : [];

  expect(rows.map(({ rankText, lane, timeText }) => `${rankText} ${lane} ${timeText}`)).toEqual([
    '1 2 9.01',
    '2 1 9.21',
    'DQ 3 —',
    'DNS 4 —',
    'DNF 6 —',
  ]);
});

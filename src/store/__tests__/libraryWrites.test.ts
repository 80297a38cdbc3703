import type { RecordedRace } from '@/logic/types';

import { buildDraftRace, buildLaneMarks, buildProject, buildRaceRecord } from '../../../test/builders';
import { launchStores } from '../../../test/launchStores';
import { createSeededServices } from '../../../test/testServices';

const DETAILS = { eventName: '100m', requestedFps: 60 as const, athletes: [{ lane: 1, name: '' }] };

function createMarkEdit(lane: number) {
  return (race: RecordedRace) => ({
    ok: true as const,
    record: { ...race, laneMarks: [...race.laneMarks, ...buildLaneMarks({ [lane]: 600 })] },
  });
}

it('stores eight marks that are made at once', async () => {
  const services = await createSeededServices({ races: [buildRaceRecord()] });
  const { library } = await launchStores(services);
  const lanes = [1, 2, 3, 4, 5, 6, 7, 8];

  await Promise.all(lanes.map((lane) => library.editRecordedRace('race-1', createMarkEdit(lane))));

  const restarted = await launchStores(services);
  expect(restarted.library.getState().races.get('race-1')).toMatchObject({
    laneMarks: lanes.map((lane) => ({ lane })),
  });
});

it('writes one key for a mark', async () => {
  const services = await createSeededServices({
    races: [buildRaceRecord(), buildRaceRecord({ id: 'race-2' })],
  });
  const { library } = await launchStores(services);

  await library.editRecordedRace('race-1', createMarkEdit(3));

  expect(services.keyValueStore.writtenKeys).toEqual(['race:race-1']);
});

it('reports a failed write and keeps the last good state', async () => {
  const services = await createSeededServices({ races: [buildRaceRecord()] });
  const onWriteFailure = jest.fn();
  const { library } = await launchStores(services, onWriteFailure);
  services.keyValueStore.shouldFailWrite = () => true;

  const edit = await library.editRecordedRace('race-1', createMarkEdit(3));

  expect(edit).toEqual({ ok: false, error: 'writeFailed' });
  expect(onWriteFailure).toHaveBeenCalledTimes(1);
  expect(library.getState().races.get('race-1')).toEqual(buildRaceRecord());
});

it('refuses to store a record that the next launch could not parse', async () => {
  const services = await createSeededServices({ races: [buildRaceRecord()] });
  const { library } = await launchStores(services);

  await library.editRecordedRace('race-1', (race) => ({
    ok: true,
    record: { ...race, startTimeTicks: NaN },
  }));

  expect(services.keyValueStore.writtenKeys).toEqual([]);
});

it('does not restore a deleted race through a later edit', async () => {
  const services = await createSeededServices({ races: [buildRaceRecord()] });
  const { library } = await launchStores(services);

  await Promise.all([library.deleteRace('race-1'), library.editRecordedRace('race-1', createMarkEdit(3))]);

  expect([...services.keyValueStore.values.keys()]).toEqual(['project:project-1']);
});

it('publishes the drafts that were stored before a write failed', async () => {
  const services = await createSeededServices({ projects: [buildProject()] });
  const { library } = await launchStores(services);
  services.keyValueStore.shouldFailWrite = (key) => key === 'race:id-2';

  await library.createDraftRaces('project-1', [DETAILS, DETAILS, DETAILS]);

  expect([...library.getState().races.keys()]).toEqual(['id-1']);
});

it('orders a new draft after the existing races when the clock was set back', async () => {
  const createdAt = Date.UTC(2030, 0, 1);
  const { library } = await launchStores(
    await createSeededServices({ races: [buildDraftRace({ createdAt })] }),
  );

  const [draft] = await library.createDraftRaces('project-1', [DETAILS]);

  expect(draft?.createdAt).toBeGreaterThan(createdAt);
});

it('replaces the athletes of drafts only', async () => {
  const services = await createSeededServices({
    races: [buildRaceRecord(), buildDraftRace({ id: 'draft' })],
  });
  const { library } = await launchStores(services);

  await library.replaceDraftAthletes(
    ['race-1', 'draft'].map((raceId) => ({ raceId, athletes: DETAILS.athletes })),
  );

  expect(services.keyValueStore.writtenKeys).toEqual(['race:draft']);
});

import { buildFinishLine, buildProject, buildRaceRecord } from '../../../test/builders';
import { launchStores } from '../../../test/launchStores';
import { createSeededServices, type TestServices } from '../../../test/testServices';

const CORRUPT_VALUE = '{"schemaVersion":1,"data":{"id":"race-7","proj';

function createTwoProjects(): Promise<TestServices> {
  return createSeededServices({
    projects: [buildProject(), buildProject({ id: 'other' })],
    races: [
      buildRaceRecord(),
      buildRaceRecord({ id: 'race-2' }),
      buildRaceRecord({ id: 'other-race', projectId: 'other' }),
    ],
  });
}

async function createSixtyRacesWithOneCorrupt(value: string): Promise<TestServices> {
  const services = await createSeededServices({
    races: Array.from({ length: 60 }, (_, index) => buildRaceRecord({ id: `race-${index}` })),
  });
  services.keyValueStore.values.set('race:race-7', value);
  return services;
}

function listContents({ keyValueStore, videoFiles }: TestServices): string[] {
  return [...keyValueStore.values.keys(), ...videoFiles.files.keys()].sort();
}

/** Fails every write and file deletion after the first `stepCount`, as if the app were killed there. */
function interruptAfterSteps(services: TestServices, stepCount: number): void {
  let completedCount = 0;
  const isInterrupted = () => completedCount++ >= stepCount;
  services.keyValueStore.shouldFailWrite = isInterrupted;
  services.videoFiles.shouldFailDelete = isInterrupted;
}

it.each([0, 1, 2, 3, 4])(
  'writes and deletes nothing when read %i of the launch fails',
  async (failingReadIndex) => {
    const services = await createSeededServices({ races: [buildRaceRecord({ deletedAt: 1 })] });
    let readCount = 0;
    services.keyValueStore.shouldFailRead = () => readCount++ === failingReadIndex;

    await expect(launchStores(services)).rejects.toThrow('Injected read failure');

    expect(listContents(services)).toEqual(['project:project-1', 'race-1.mp4', 'race:race-1']);
    expect(services.keyValueStore.writtenKeys).toEqual([]);
  },
);

describe('one corrupt record of 60', () => {
  it.each([
    ['truncated JSON', CORRUPT_VALUE],
    ['missing fields', '{"schemaVersion":1,"data":{"id":"race-7"}}'],
    ['a later schema version', JSON.stringify({ schemaVersion: 2, data: buildRaceRecord({ id: 'race-7' }) })],
  ])('with %s leaves 59 that load', async (_description, value) => {
    const { library } = await launchStores(await createSixtyRacesWithOneCorrupt(value));

    expect([library.getState().races.size, library.getState().unreadableCount]).toEqual([59, 1]);
  });

  it('stays untouched, with its video', async () => {
    const services = await createSixtyRacesWithOneCorrupt(CORRUPT_VALUE);

    await launchStores(services);

    expect(services.keyValueStore.values.get('race:race-7')).toBe(CORRUPT_VALUE);
    expect(services.videoFiles.files.has('race-7.mp4')).toBe(true);
  });
});

it('keeps the races and videos of a corrupt project', async () => {
  const services = await createTwoProjects();
  services.keyValueStore.values.set('project:project-1', CORRUPT_VALUE);
  const contents = listContents(services);

  await launchStores(services);

  expect(listContents(services)).toEqual(contents);
});

it('uses the default settings when the stored ones are corrupt', async () => {
  const services = await createTwoProjects();
  services.keyValueStore.values.set('settings', CORRUPT_VALUE);

  const { settings } = await launchStores(services);

  expect(settings.getState()).toMatchObject({
    defaultLineWidth: 4,
    replaySeconds: 5,
    precision: 'hundredth',
  });
});

it.each([1, 2, 3, 4, 5, 6])(
  'finishes a project deletion that stopped after %i steps at the next launch',
  async (stepCount) => {
    const services = await createTwoProjects();
    const { library } = await launchStores(services);
    interruptAfterSteps(services, stepCount);
    await library.deleteProject('project-1');
    interruptAfterSteps(services, Infinity);

    await launchStores(services);

    expect(listContents(services)).toEqual(['other-race.mp4', 'project:other', 'race:other-race']);
  },
);

it.each([1, 2, 3])(
  'finishes a race deletion that stopped after %i steps at the next launch',
  async (stepCount) => {
    const services = await createSeededServices({
      races: [buildRaceRecord(), buildRaceRecord({ id: 'race-2' })],
    });
    const { library } = await launchStores(services);
    interruptAfterSteps(services, stepCount);
    await library.deleteRace('race-1');
    interruptAfterSteps(services, Infinity);

    await launchStores(services);

    expect(listContents(services)).toEqual(['project:project-1', 'race-2.mp4', 'race:race-2']);
  },
);

it('keeps a project whole when the first step of its deletion fails', async () => {
  const services = await createTwoProjects();
  const { library } = await launchStores(services);
  const contents = listContents(services);
  interruptAfterSteps(services, 0);

  expect(await library.deleteProject('project-1')).toBe(false);
  expect(listContents(services)).toEqual(contents);
});

it('deletes the pending and obsolete videos of a race with it', async () => {
  const pendingRecording = { videoUri: 'pending.mp4', finishLine: buildFinishLine() };
  const services = await createSeededServices({
    races: [buildRaceRecord({ pendingRecording, obsoleteVideoUris: ['obsolete.mp4'] })],
  });
  services.videoFiles.files.set('pending.mp4', { sizeBytes: 1 }).set('obsolete.mp4', { sizeBytes: 1 });
  const { library } = await launchStores(services);

  await library.deleteRace('race-1');

  expect(listContents(services)).toEqual(['project:project-1']);
});

it.each([
  ['deleteRace', 'race-1'],
  ['deleteProject', 'project-1'],
] as const)('%s deletes a recording that is held only in memory', async (actionName, id) => {
  const services = await createTwoProjects();
  const { library, unsavedRecordings } = await launchStores(services);
  services.videoFiles.files.set('unsaved.mp4', { sizeBytes: 1 });
  unsavedRecordings.set('race-1', { videoUri: 'unsaved.mp4', finishLine: buildFinishLine() });

  await library[actionName](id);

  expect(services.videoFiles.files.has('unsaved.mp4')).toBe(false);
});

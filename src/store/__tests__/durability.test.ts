import fc from 'fast-check';

import { buildProject, buildRaceRecord } from '../../../test/builders';
import { launchStores } from '../../../test/launchStores';
import { createSeededServices } from '../../../test/testServices';
import type { AppStores } from '../appStores';

/** The test's own record of every edit that the stores confirmed. */
interface Model {
  eventNamesByRaceId: Map<string, string>;
  projectName: string;
  replaySeconds: number;
}

const OPERATION_KINDS = [
  'createRace',
  'renameRace',
  'deleteRace',
  'renameProject',
  'setReplaySeconds',
] as const;
const operationArbitrary = fc.record({
  kind: fc.constantFrom(...OPERATION_KINDS),
  value: fc.integer({ min: 2, max: 15 }),
});
/** One run of the app: operations that are started together, and which of its writes fail. */
const appRunArbitrary = fc.record({
  operations: fc.array(operationArbitrary, { maxLength: 12 }),
  writeFailures: fc.array(fc.boolean(), { maxLength: 20 }),
});

async function runOperation(
  { library, settings }: AppStores,
  model: Model,
  { kind, value }: { kind: (typeof OPERATION_KINDS)[number]; value: number },
): Promise<void> {
  const raceIds = [...model.eventNamesByRaceId.keys()];
  const raceId = raceIds[value % raceIds.length] ?? 'unknown';
  const name = `Name ${value}`;

  switch (kind) {
    case 'createRace': {
      const [draft] = await library.createDraftRaces('project-1', [
        { eventName: name, requestedFps: 60, athletes: [{ lane: 1, name }] },
      ]);
      if (draft) model.eventNamesByRaceId.set(draft.id, name);
      return;
    }
    case 'renameRace': {
      const edit = await library.editRace(raceId, (race) => ({
        ok: true,
        record: { ...race, eventName: name },
      }));
      if (edit.ok) model.eventNamesByRaceId.set(raceId, name);
      return;
    }
    case 'deleteRace':
      if (await library.deleteRace(raceId)) model.eventNamesByRaceId.delete(raceId);
      return;
    case 'renameProject':
      if (await library.updateProject('project-1', { name, date: '2027-06-12' })) model.projectName = name;
      return;
    case 'setReplaySeconds':
      if (await settings.updateSettings({ replaySeconds: value })) model.replaySeconds = value;
  }
}

function readModel({ library, settings }: AppStores) {
  const { projects, races } = library.getState();
  return {
    eventNamesByRaceId: new Map([...races.values()].map((race) => [race.id, race.eventName])),
    projectName: projects.get('project-1')?.name,
    replaySeconds: settings.getState().replaySeconds,
  };
}

it('keeps exactly the confirmed edits through random write failures and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(appRunArbitrary, { minLength: 1, maxLength: 6 }), async (appRuns) => {
      const services = await createSeededServices({
        projects: [buildProject({ name: 'Meet' })],
        races: [buildRaceRecord({ eventName: '100m' })],
      });
      const model: Model = {
        eventNamesByRaceId: new Map([['race-1', '100m']]),
        projectName: 'Meet',
        replaySeconds: 5,
      };

      for (const { operations, writeFailures } of appRuns) {
        let writeIndex = 0;
        services.keyValueStore.shouldFailWrite = () => writeFailures[writeIndex++] ?? false;
        const stores = await launchStores(services);
        await Promise.all(operations.map((operation) => runOperation(stores, model, operation)));
        expect(readModel(stores)).toEqual(model);
      }
      expect(readModel(await launchStores(services))).toEqual(model);
    }),
    { seed: 20270612, numRuns: 300 },
  );
});

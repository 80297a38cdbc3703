import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { RaceRecord } from '@/logic/types';
import { createRepository } from '@/storage/repository';

import { buildDraftRace, buildRaceRecord } from '../builders';
import { renderApp } from '../renderApp';
import { createSeededServices } from '../testServices';

const RACE = buildRaceRecord({ requestedFps: 30, athletes: [{ lane: 1, name: 'Ana' }] });

/** Builds the stack that a user has on Results. */
async function openResults(otherRaces: RaceRecord[] = []) {
  const services = await createSeededServices({ races: [RACE, ...otherRaces] });
  const app = await renderApp(services);
  for (const path of ['/projects/project-1', '/races/race-1/review', '/races/race-1/results'])
    await act(async () => router.push(path));
  return {
    ...app,
    services,
    pressButton: (name: string) => app.user.press(screen.getByRole('button', { name })),
    async listOtherRaces() {
      const { records } = await createRepository(services.keyValueStore).listRaces();
      return records.filter(({ id }) => id !== RACE.id);
    },
  };
}

it("opens Camera for the next draft, with this race's line", async () => {
  const draft = buildDraftRace({ id: 'race-2', eventName: '100m Heat 2' });
  const { pressButton, getPathname, getSearchParams, listOtherRaces } = await openResults([draft]);

  await pressButton('Next heat');

  expect(getPathname()).toBe('/races/race-2/camera');
  expect(getSearchParams()).toMatchObject({ lineFrom: 'race-1' });
  expect(await listOtherRaces()).toEqual([draft]);
});

it('creates a heat with blank names when no draft is left', async () => {
  const { pressButton, getPathname, listOtherRaces } = await openResults();

  await pressButton('Next heat');

  const drafts = await listOtherRaces();
  expect(drafts).toMatchObject([
    { eventName: '100m Heat 2', requestedFps: 30, athletes: [{ lane: 1, name: '' }] },
  ]);
  expect(getPathname()).toBe(`/races/${drafts[0]?.id}/camera`);
});

it('repeats the heat with its names, although a draft is waiting', async () => {
  const { pressButton, listOtherRaces } = await openResults([
    buildDraftRace({ id: 'race-2', eventName: '100m Heat 2' }),
  ]);

  await pressButton('Repeat');

  expect((await listOtherRaces())[1]).toMatchObject({
    eventName: '100m Heat 3',
    athletes: [{ lane: 1, name: 'Ana' }],
  });
});

it.each(['Next heat', 'Repeat'])('creates one heat on a double tap on %s', async (name) => {
  const { listOtherRaces } = await openResults();
  const button = screen.getByRole('button', { name });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await listOtherRaces()).toHaveLength(1);
});

it('leaves only Projects and Project Detail under Camera', async () => {
  const { pressButton, getPathname } = await openResults();
  await pressButton('Next heat');

  await act(async () => router.back());
  expect(getPathname()).toBe('/projects/project-1');
  await act(async () => router.back());
  expect(getPathname()).toBe('/');
});

it('stays on Results after a failed write, and works on the next tap', async () => {
  const { pressButton, services, getPathname } = await openResults();
  services.keyValueStore.shouldFailWrite = () => true;
  await pressButton('Next heat');
  expect(getPathname()).toBe('/races/race-1/results');

  services.keyValueStore.shouldFailWrite = () => false;
  await pressButton('Next heat');

  expect(getPathname()).toMatch(/\/camera$/);
});

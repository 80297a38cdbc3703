import { screen } from '@testing-library/react-native';

import type { RaceRecord } from '@/logic/types';

import { buildDraftRace, buildLaneMarks, buildProject, buildRaceRecord } from '../builders';
import { readStoredRace, renderApp } from '../renderApp';
import { createSeededServices } from '../testServices';

const athletes = ['Maya', 'Lena', 'Amara'].map((name, index) => ({ lane: index + 1, name }));
const MARKED_RACE = buildRaceRecord({ athletes, laneMarks: buildLaneMarks({ 1: 600, 3: 612 }) });

async function openNewRace() {
  const services = await createSeededServices({ projects: [buildProject()] });
  return { services, ...(await renderApp(services, '/projects/project-1/new-race')) };
}

async function openSetup(race: RaceRecord) {
  const services = await createSeededServices({ races: [race] });
  return { services, ...(await renderApp(services, '/races/race-1/setup')) };
}

const getButton = (name: string) => screen.getByRole('button', { name });

it('stores a draft with the entered details', async () => {
  const { services, user } = await openNewRace();

  await user.paste(screen.getByLabelText('Event name'), ' 200m ');
  await user.press(screen.getByRole('radio', { name: '120' }));
  await user.paste(screen.getByLabelText('Number of lanes'), '2');
  await user.paste(screen.getByLabelText('Athlete in lane 2'), 'Lena');
  await user.press(getButton('Save draft'));

  expect(await readStoredRace(services, 'id-1')).toMatchObject({
    status: 'draft',
    eventName: '200m',
    requestedFps: 120,
    laneCount: 2,
    athletes: [
      { lane: 1, name: '' },
      { lane: 2, name: 'Lena' },
    ],
  });
});

it('opens Camera on Continue', async () => {
  const { user, getPathname } = await openNewRace();

  await user.paste(screen.getByLabelText('Event name'), '200m');
  await user.press(getButton('Continue'));

  expect(getPathname()).toBe('/races/id-1/camera');
});

it('blocks a race without an event name', async () => {
  const { services, user } = await openNewRace();

  await user.press(getButton('Continue'));

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(services.keyValueStore.writtenKeys).toEqual([]);
});

it('keeps the form and says so when the write fails', async () => {
  const { services, user } = await openNewRace();
  services.keyValueStore.shouldFailWrite = () => true;

  await user.paste(screen.getByLabelText('Event name'), '200m');
  await user.press(getButton('Continue'));

  expect(screen.getByText(/That change was not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Event name')).toHaveDisplayValue('200m');
});

it('asks before typed text is discarded', async () => {
  const { user, getPathname } = await openNewRace();

  await user.paste(screen.getByLabelText('Event name'), '200m');
  await user.press(getButton('Back'));
  expect(getPathname()).toBe('/projects/project-1/new-race');
  await user.press(getButton('Discard'));

  expect(getPathname()).toBe('/projects/project-1');
});

it('keeps a name when the lane count is lowered and raised again', async () => {
  const { user } = await openSetup(MARKED_RACE);

  await user.press(getButton('Decrease Number of lanes'));
  await user.press(getButton('Increase Number of lanes'));

  expect(screen.getByLabelText('Athlete in lane 3')).toHaveDisplayValue('Amara');
});

it('moves a name through its lane number, without a drag', async () => {
  const { services, user } = await openSetup(buildDraftRace({ athletes }));

  await user.press(getButton('Move the athlete in lane 1'));
  await user.press(screen.getByRole('radio', { name: 'Lane 2' }));
  await user.press(getButton('Save draft'));

  expect((await readStoredRace(services))?.athletes.map(({ name }) => name)).toEqual([
    'Lena',
    'Maya',
    'Amara',
  ]);
});

it('keeps the marks when their removal is cancelled', async () => {
  const { services, user } = await openSetup(MARKED_RACE);

  await user.press(getButton('Decrease Number of lanes'));
  await user.press(getButton('Save changes'));
  await user.press(getButton('Cancel'));

  expect(services.keyValueStore.writtenKeys).toEqual([]);
});

it('removes the marks above a lower lane count once confirmed', async () => {
  const { services, user } = await openSetup(MARKED_RACE);

  await user.press(getButton('Decrease Number of lanes'));
  await user.press(getButton('Save changes'));
  await user.press(getButton('Remove and save'));

  expect(await readStoredRace(services)).toMatchObject({ laneCount: 2, laneMarks: [{ lane: 1 }] });
});

it('does not count the heat suffix towards the length of the event name', async () => {
  const eventName = `${'W'.repeat(60)} Heat 2`;
  const { services, user } = await openNewRace();

  await user.paste(screen.getByLabelText('Event name'), eventName);
  await user.press(getButton('Save draft'));

  expect(await readStoredRace(services, 'id-1')).toMatchObject({ eventName });
});

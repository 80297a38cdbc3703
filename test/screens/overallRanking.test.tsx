import { screen } from '@testing-library/react-native';

import type { RaceRecord } from '@/logic/types';

import { buildDraftRace, buildLaneMarks, buildRaceRecord } from '../builders';
import { renderApp } from '../renderApp';
import { createSeededServices } from '../testServices';

const HEAT_1 = buildRaceRecord({
  status: 'reviewed',
  athletes: [{ lane: 1, name: 'Ana' }],
  startFrameIndex: 0,
  laneMarks: buildLaneMarks({ 1: 612 }),
});
const HEAT_2 = buildRaceRecord({
  id: 'race-2',
  eventName: '100m Heat 2',
  athletes: [{ lane: 1, name: 'Li' }],
  startFrameIndex: 0,
  laneMarks: buildLaneMarks({ 1: 600 }),
});

async function openRanking(races: RaceRecord[]) {
  return renderApp(await createSeededServices({ races }), '/projects/project-1/ranking?group=100m');
}

it('lists the finishers of the event by time, with heat and lane, and flags the unreviewed heat', async () => {
  await openRanking([HEAT_1, HEAT_2, { ...HEAT_2, id: 'race-3', eventName: '200m Heat 1' }]);

  const [first, second, ...others] = screen.getAllByRole('button', { name: /^Place/ });
  expect(first).toHaveAccessibleName('Place 1, Lane 1, Li, Heat 2 · Not reviewed, 10.00');
  expect(second).toHaveAccessibleName('Place 2, Lane 1, Ana, Heat 1, 10.20, +0.20');
  expect(others).toEqual([]);
});

it.each([
  ['is provisional while a heat is not reviewed', [HEAT_1, HEAT_2], 1],
  ['is not provisional once every heat is reviewed', [HEAT_1], 0],
])('%s', async (_, races, noticeCount) => {
  await openRanking(races);

  expect(screen.queryAllByText(/^Provisional/)).toHaveLength(noticeCount);
});

it('opens Review on the finish frame of a row', async () => {
  const { user, getPathname } = await openRanking([HEAT_1, HEAT_2]);

  await user.press(screen.getByRole('button', { name: /Ana/ }));

  expect(getPathname()).toBe('/races/race-1/review');
  expect(await screen.findByText('Frame 612')).toBeOnTheScreen();
});

it('lists a heat without a start as unranked, with the reason', async () => {
  await openRanking([HEAT_1, { ...HEAT_2, startMethod: 'notSet' }]);

  expect(screen.getByRole('button', { name: /^100m Heat 2, No start is set/ })).toBeOnTheScreen();
  expect(screen.queryByText('Li')).toBeNull();
});

it('says that tapped starts are approximate', async () => {
  await openRanking([{ ...HEAT_1, startMethod: 'tapped' }]);

  expect(screen.getByText(/tapped by hand/)).toBeOnTheScreen();
});

it('shows the empty state before any heat is recorded', async () => {
  await openRanking([buildDraftRace()]);

  expect(screen.getByText('No times yet')).toBeOnTheScreen();
});

it('returns to the project once the only race of the event is renamed', async () => {
  const { user, getPathname } = await openRanking([buildDraftRace()]);
  await user.press(screen.getByTestId('unranked-heat'));
  await user.paste(screen.getByTestId('event-name'), '200m Heat 1');

  await user.press(screen.getByTestId('save-draft'));

  expect(getPathname()).toBe('/projects/project-1');
});

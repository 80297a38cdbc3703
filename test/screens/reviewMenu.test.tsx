import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { readStoredRace } from '../renderApp';
import { renderReview } from '../renderReview';

const race = { eventName: '100m Heat 1', laneCount: 1, athletes: [{ lane: 1, name: 'Ana' }] };

async function selectMenuItem(itemName: string) {
  const review = await renderReview({ race, frameIndex: 612 });
  await review.pressButton('More actions');
  await review.pressButton(itemName);
  return review;
}

describe('Edit details', () => {
  it('opens Race Setup for this race', async () => {
    const { getPathname } = await selectMenuItem('Edit details');

    expect(getPathname()).toBe('/races/race-1/setup');
  });

  it('returns to the same frame', async () => {
    await selectMenuItem('Edit details');

    await act(async () => router.back());

    expect(screen.getByText('Frame 612')).toBeOnTheScreen();
  });
});

describe.each([
  ['Next heat', ''],
  ['Repeat', 'Ana'],
])('%s', (itemName, expectedName) => {
  it(`opens Camera on a new heat whose athlete is named "${expectedName}"`, async () => {
    const { services, getPathname } = await selectMenuItem(itemName);

    const raceId = /^\/races\/(.+)\/camera$/.exec(getPathname())?.[1];

    expect(await readStoredRace(services, raceId)).toMatchObject({
      status: 'draft',
      eventName: '100m Heat 2',
      athletes: [{ lane: 1, name: expectedName }],
    });
  });

  it('passes the finish line of this race to Camera', async () => {
    const { getSearchParams } = await selectMenuItem(itemName);

    expect(getSearchParams()).toMatchObject({ lineFrom: 'race-1' });
  });

  it('releases the player', async () => {
    const { player } = await selectMenuItem(itemName);

    expect(player.isReleased).toBe(true);
  });
});

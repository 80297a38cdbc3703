import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildLaneMarks, buildRaceRecord } from '../builders';
import { renderApp } from '../renderApp';
import { readRecordedRace, renderReview, REVIEW_PATH } from '../renderReview';
import { createSeededServices, type TestServices } from '../testServices';

const laneMarks = buildLaneMarks({ 3: 600, 5: 612 });

async function renderWithFault(injectFault: (services: TestServices) => void, url = REVIEW_PATH) {
  const services = await createSeededServices({ races: [buildRaceRecord({ laneMarks })] });
  injectFault(services);
  return { services, ...(await renderApp(services, url)) };
}

describe('playback pauses', () => {
  it.each(['inactive', 'background'] as const)('when the app becomes %s', async (appState) => {
    const { services, player, pressButton } = await renderReview();
    await pressButton('Play');

    await act(async () => services.system.emitAppState(appState));

    expect(player.playback).toBeUndefined();
  });

  it.each(['Results', 'More actions'])('when %s opens', async (buttonName) => {
    const { player, pressButton } = await renderReview();
    await pressButton('Play');

    await pressButton(buttonName);

    expect(player.playback).toBeUndefined();
  });
});

describe('leaving Review', () => {
  it('goes to Project Detail', async () => {
    const { pressButton, getPathname } = await renderReview();

    await pressButton('Back');

    expect(getPathname()).toBe('/projects/project-1');
  });

  it('releases the player', async () => {
    const { player, pressButton } = await renderReview();
    await pressButton('Play');

    await pressButton('Back');

    expect(player.isReleased).toBe(true);
  });

  it('closes the session', async () => {
    const { pressButton, readRace } = await renderReview();

    await pressButton('Back');

    expect((await readRace()).reviewSessions).toMatchObject([{ closedAt: expect.any(Number) }]);
  });

  it('for Camera removes Review from the stack', async () => {
    const { player, pressButton, getPathname } = await renderReview();
    await pressButton('More actions');

    await pressButton('Re-record');

    expect(getPathname()).toBe('/races/race-1/camera');
    expect(player.isReleased).toBe(true);
  });
});

describe('the session', () => {
  it('continues across a trip to Results', async () => {
    const { pressButton, readRace } = await renderReview({ frameIndex: 600 });
    await pressButton(/^Lane 3,/);

    await pressButton('Results');
    await act(async () => router.back());
    await pressButton(/^Lane 4,/);

    expect((await readRace()).reviewSessions).toEqual([expect.objectContaining({ marksChanged: 2 })]);
  });

  it('has its end on record while the app is in the background', async () => {
    const { services, readRace } = await renderReview();

    await act(async () => services.system.emitAppState('background'));

    expect((await readRace()).reviewSessions).toMatchObject([{ closedAt: expect.any(Number) }]);
  });

  it('is open again when the app returns', async () => {
    const { services, readRace } = await renderReview();
    await act(async () => services.system.emitAppState('background'));

    await act(async () => services.system.emitAppState('active'));

    expect((await readRace()).reviewSessions.map(({ closedAt }) => closedAt)).toEqual([undefined]);
  });
});

it.each([
  ['99999', 779],
  ['-5', 0],
  ['1.5', 0],
  ['abc', 0],
])('opens frame=%s on frame %i', async (frame, expectedIndex) => {
  await renderWithFault(() => undefined, `${REVIEW_PATH}?frame=${frame}`);

  expect(await screen.findByText(`Frame ${expectedIndex}`)).toBeOnTheScreen();
});

it('offers no lane button until the video is ready', async () => {
  await renderWithFault((services) => (services.videoPlayer.loadOutcome = 'pending'));

  expect(await screen.findByText('Opening the video…')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Lane 1,/ })).toBeNull();
});

describe('with the video missing', () => {
  const deleteVideo = (services: TestServices) => services.videoFiles.files.clear();

  it('says so and keeps the marks', async () => {
    const { services } = await renderWithFault(deleteVideo);

    expect(await screen.findByText('Video not found')).toBeOnTheScreen();
    expect((await readRecordedRace(services)).laneMarks).toEqual(laneMarks);
  });

  it('still opens Results', async () => {
    const { user } = await renderWithFault(deleteVideo);
    await screen.findByText('Video not found');

    await user.press(screen.getByRole('button', { name: 'Results' }));

    expect(await screen.findByTestId('result-row-5')).toHaveTextContent(/10\.20/);
  });
});

describe('an unreadable video', () => {
  it.each<[string, (services: TestServices) => void]>([
    ['has no frames', ({ videoFiles }) => videoFiles.files.set('race-1.mp4', { sizeBytes: 1 })],
    ['fails in the player', ({ videoPlayer }) => (videoPlayer.loadOutcome = 'error')],
  ])('is reported when the file %s', async (_, injectFault) => {
    await renderWithFault(injectFault);

    expect(await screen.findByText('Video can’t be played')).toBeOnTheScreen();
  });

  it('opens on Retry with a new player', async () => {
    const { user, services, player } = await renderReview();
    act(() => player.listener.onError());

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Frame 0')).toBeOnTheScreen();
    expect([player.isReleased, services.videoPlayer.getPlayer().isReleased]).toEqual([true, false]);
  });
});

describe('adjusting the line', () => {
  async function widenLine() {
    const review = await renderReview({ race: { status: 'reviewed', laneMarks } });
    await review.pressButton('More actions');
    await review.pressButton('Adjust line');
    fireEvent(screen.getByTestId('line-width'), 'valueChange', 12);
    return review;
  }

  it('stores the line on Save, keeps the marks, and turns the race back to recorded', async () => {
    const { pressButton, readRace } = await widenLine();

    await pressButton('Save');

    expect(await readRace()).toMatchObject({ status: 'recorded', finishLine: { widthPx: 12 }, laneMarks });
  });

  it('stores nothing on Cancel', async () => {
    const { pressButton, readRace } = await widenLine();

    await pressButton('Cancel');

    expect(await readRace()).toMatchObject({ status: 'reviewed', finishLine: { widthPx: 4 } });
  });

  it('ends on Back, which stays on Review', async () => {
    const { pressButton } = await widenLine();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Set start' })).toBeOnTheScreen();
  });
});

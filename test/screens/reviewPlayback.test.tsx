import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as frameScrubberModule from '@/components/review/FrameScrubber';
import * as laneButtonModule from '@/components/review/LaneButton';
import * as pictureModule from '@/components/review/ReviewPicture';
import * as timelineModule from '@/components/review/Timeline';
import * as touchableModule from '@/components/Touchable';

import { buildFrameTable, buildLaneMarks, buildRaceRecord } from '../builders';
import { renderApp } from '../renderApp';
import { renderReview, REVIEW_PATH } from '../renderReview';
import { createSeededServices } from '../testServices';

afterEach(() => jest.restoreAllMocks());

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function dragScrubber(translationX: number, velocityX: number): Promise<void> {
  fireGestureHandler(getByGestureTestId('frame-scrubber-gesture'), [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX, velocityX },
  ]);
  // The gesture's calls reach the JavaScript thread asynchronously.
  await advanceTime(1);
}

it('shows a negative race time before the start', async () => {
  await renderReview({ race: { startFrameIndex: 60 }, frameIndex: 30 });

  expect(screen.getByTestId('race-clock')).toHaveTextContent('−0.50');
});

it('shows seconds and frames at frame precision', async () => {
  await renderReview({ settings: { precision: 'frame' }, frameIndex: 612 });

  expect(screen.getByTestId('race-clock')).toHaveTextContent('10 s + 12 f');
});

it('opens on the requested frame with one seek, so that no other frame is drawn first', async () => {
  const { player } = await renderReview({ frameIndex: 612 });

  expect(player).toMatchObject({ seekCount: 1, shownFrameIndex: 612 });
});

it('issues one seek from the handler of a step, before React renders', async () => {
  const { player } = await renderReview({ frameIndex: 600 });
  player.seekCount = 0;

  act(() => {
    fireEvent.press(screen.getByRole('button', { name: 'Forward one frame' }));
    expect(player.shownFrameIndex).toBe(601);
    expect(screen.getByTestId('frame-readout')).toHaveTextContent('Frame 600');
  });
  await advanceTime(1000);

  expect(player.seekCount).toBe(1);
});

it('repeats a held step until it is released', async () => {
  const { user, player } = await renderReview({ frameIndex: 600 });

  await user.longPress(screen.getByRole('button', { name: 'Back one frame' }), { duration: 800 });
  await advanceTime(1000);

  expect(player).toMatchObject({ shownFrameIndex: 594, isScrubbing: false });
});

describe('renders no control, picture or scrubber', () => {
  /** A spy replaces the component for new elements only, so it is installed before the first render. */
  async function renderWithSpies() {
    const spies = [
      jest.spyOn(touchableModule, 'Touchable'),
      jest.spyOn(laneButtonModule, 'LaneButton'),
      jest.spyOn(pictureModule, 'ReviewPicture'),
      jest.spyOn(timelineModule, 'Timeline'),
      jest.spyOn(frameScrubberModule, 'FrameScrubber'),
    ];
    const review = await renderReview({ race: { laneMarks: buildLaneMarks({ 3: 600 }) }, frameIndex: 100 });
    await advanceTime(1000);
    const getRenderCounts = () => spies.map((spy) => spy.mock.calls.length);
    expect(getRenderCounts()).not.toContain(0);
    return { ...review, getRenderCounts };
  }

  it('for a step', async () => {
    const { pressButton, getRenderCounts } = await renderWithSpies();
    const initialCounts = getRenderCounts();

    await pressButton('Forward one frame');

    expect(screen.getByText('Frame 101')).toBeOnTheScreen();
    expect(getRenderCounts()).toEqual(initialCounts);
  });

  it('for a playback tick', async () => {
    const { pressButton, advancePlayback, getRenderCounts } = await renderWithSpies();
    await pressButton('Play');
    const initialCounts = getRenderCounts();

    advancePlayback(1.01);

    expect(screen.getByText('Frame 160')).toBeOnTheScreen();
    expect(getRenderCounts()).toEqual(initialCounts);
  });
});

describe('the frame scrubber', () => {
  async function countScrubberViews(frameCount: number): Promise<number> {
    const services = await createSeededServices({ races: [buildRaceRecord()] });
    services.videoFiles.files.set('race-1.mp4', {
      sizeBytes: 1,
      frameTable: buildFrameTable({ frameCount }),
    });
    await renderApp(services, REVIEW_PATH);
    const scrubber = await screen.findByRole('adjustable', { name: 'Frame scrubber' });
    const viewCount = scrubber.findAll(() => true).length;
    screen.unmount();
    return viewCount;
  }

  it('has as many views for five minutes at 240 fps as for 13 seconds', async () => {
    expect(await countScrubberViews(72_000)).toBe(await countScrubberViews(780));
  });

  it('moves one frame for each 12 dp of a drag', async () => {
    const { player } = await renderReview({ frameIndex: 100 });

    await dragScrubber(-60, 0);

    expect(player).toMatchObject({ shownFrameIndex: 105, isScrubbing: false });
  });

  it('continues with momentum and stops on a frame', async () => {
    const { player } = await renderReview({ frameIndex: 100 });

    await dragScrubber(-60, -1000);
    await advanceTime(2000);

    expect(player).toMatchObject({ shownFrameIndex: 130, isScrubbing: false });
  });

  it('stops on the frame that a lane button stores during momentum', async () => {
    const { player, pressButton, readRace } = await renderReview({ frameIndex: 100 });
    await dragScrubber(-60, -1000);
    await advanceTime(100);

    await pressButton(/^Lane 3,/);
    await advanceTime(2000);

    expect(player.shownFrameIndex).toBeGreaterThan(105);
    expect(player.shownFrameIndex).toBeLessThan(130);
    expect((await readRace()).laneMarks).toMatchObject([{ frameIndex: player.shownFrameIndex }]);
  });

  it('steps for a screen reader', async () => {
    const { player } = await renderReview({ frameIndex: 100 });
    const scrubber = screen.getByRole('adjustable', { name: 'Frame scrubber' });

    fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(player.shownFrameIndex).toBe(99);
  });
});

it('replays for the duration in Settings', async () => {
  const { player, pressButton } = await renderReview({ settings: { replaySeconds: 2 }, frameIndex: 612 });

  await pressButton('Instant replay');

  expect(player).toMatchObject({ shownFrameIndex: 492, playback: { speed: 1 } });
});

it('plays at the selected speed', async () => {
  const { user, player, pressButton } = await renderReview();

  await user.press(screen.getByRole('radio', { name: '0.1×' }));
  await pressButton('Play');

  expect(player.playback?.speed).toBe(0.1);
});

it('hides the finish line on request', async () => {
  const { pressButton } = await renderReview();

  await pressButton('Hide the finish line');

  expect(screen.queryByTestId('finish-line')).toBeNull();
});

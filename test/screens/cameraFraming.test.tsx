import { act, fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { FinishLine, RecordedRace } from '@/logic/types';

import { buildDraftRace, buildFinishLine, buildRaceRecord } from '../builders';
import { readStoredRace } from '../renderApp';
import { advanceTime, CAMERA_PATH, createDraftServices, renderCamera } from '../renderCamera';
import { createSeededServices, type TestServices } from '../testServices';

/** The 1280×720 frame covers this view at 800×450, cropped by 25 at the top and the bottom. */
const VIEW_SIZE = { width: 800, height: 400 };
const PREVIOUS_LINE = buildFinishLine({ x1: 0.3, x2: 0.35, widthPx: 12 });

async function renderViewfinder(services: TestServices, query = '') {
  const app = await renderCamera(services, CAMERA_PATH + query);
  fireEvent(screen.getByTestId('viewfinder'), 'layout', { nativeEvent: { layout: VIEW_SIZE } });
  await advanceTime(0);
  return {
    ...app,
    async recordLine(): Promise<FinishLine | undefined> {
      await app.recordAndStop();
      const race = await readStoredRace(services);
      return race?.status === 'recorded' ? race.finishLine : undefined;
    },
  };
}

function createSecondHeatServices(previousHeat: Partial<RecordedRace> = {}): Promise<TestServices> {
  return createSeededServices({
    races: [
      buildRaceRecord({ id: 'previous', finishLine: PREVIOUS_LINE, ...previousHeat }),
      buildDraftRace(),
    ],
    settings: { defaultLineWidth: 7 },
  });
}

async function fireGesture(testId: string, events: Parameters<typeof fireGestureHandler>[1]): Promise<void> {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(100);
}

describe('the line of a new race', () => {
  it('starts at the last position, with the width from Settings', async () => {
    const { recordLine } = await renderViewfinder(await createSecondHeatServices());

    expect(await recordLine()).toEqual({ ...PREVIOUS_LINE, widthPx: 7 });
  });

  it("also takes the previous heat's width after Next heat", async () => {
    const { recordLine } = await renderViewfinder(await createSecondHeatServices(), '?lineFrom=previous');

    expect(await recordLine()).toEqual(PREVIOUS_LINE);
  });

  it.each([
    ['in another orientation', { videoWidthPx: 720, videoHeightPx: 1280 }],
    [
      'outside the visible picture',
      { finishLine: buildFinishLine({ x1: 0.2, y1: 0.01, x2: 0.8, y2: 0.01 }) },
    ],
  ])('starts in the centre when the last line was %s', async (_description, previousHeat) => {
    const { recordLine } = await renderViewfinder(await createSecondHeatServices(previousHeat));

    expect(await recordLine()).toEqual(buildFinishLine({ widthPx: 7 }));
  });
});

describe('editing the line', () => {
  it('stores a drag', async () => {
    const { recordLine } = await renderViewfinder(await createDraftServices());

    await fireGesture(
      'move-line',
      [400, 400, 200, 200].map((absoluteX) => ({ absoluteX, absoluteY: 50 })),
    );

    expect(await recordLine()).toMatchObject({ x1: expect.closeTo(0.25, 6), x2: expect.closeTo(0.25, 6) });
  });

  it('moves it by 2 px for a screen reader', async () => {
    const { recordLine } = await renderViewfinder(await createDraftServices());

    fireEvent(screen.getByLabelText('Move the finish line'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(await recordLine()).toMatchObject({ x1: expect.closeTo(402 / 800, 6) });
  });

  it('turns it by 1° for a screen reader', async () => {
    const { recordLine } = await renderViewfinder(await createDraftServices());

    fireEvent(screen.getByTestId('rotate-line-start'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    // The first point lies 100 px above the centre, and 100 × sin(1°) is 1.745.
    expect(await recordLine()).toMatchObject({ x1: expect.closeTo(401.745 / 800, 5) });
  });

  it('is locked while recording, like zoom and sound', async () => {
    const { pressButton } = await renderViewfinder(await createDraftServices());

    await pressButton('Record');

    expect(screen.getByTestId('finish-line')).toBeOnTheScreen();
    expect(screen.queryAllByTestId(/move-line|rotate-line|line-width|change-zoom|toggle-audio/)).toEqual([]);
  });
});

describe('zoom and focus', () => {
  it('stores the zoom that the button selected', async () => {
    const services = await createDraftServices();
    const { pressButton, recordAndStop } = await renderViewfinder(services);

    await pressButton('Zoom, 1×');
    await recordAndStop();

    expect(await readStoredRace(services)).toMatchObject({ zoom: 1.5 });
  });

  it('zooms with a pinch', async () => {
    const services = await createDraftServices();
    await renderViewfinder(services);

    await fireGesture(
      'zoom',
      [1, 1, 2.2, 2.2].map((scale) => ({ scale })),
    );

    expect(services.camera.previewProps?.zoom).toBe(2.2);
  });

  it("starts at the previous heat's zoom", async () => {
    const services = await createSecondHeatServices({ zoom: 2 });

    await renderViewfinder(services);

    expect(services.camera.previewProps?.zoom).toBe(2);
  });

  it('focuses on the tapped point of the uncropped preview', async () => {
    const services = await createDraftServices();
    await renderViewfinder(services);

    await fireGesture('focus', [{ x: 100, y: 200 }]);

    expect(services.camera.focusPoints).toEqual([{ x: 100, y: 225 }]);
  });
});

it('shows the tip until it is dismissed once', async () => {
  const services = await createDraftServices();
  const { pressButton } = await renderCamera(services);
  await pressButton('Dismiss tip');
  screen.unmount();

  await renderCamera(services);

  expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
  expect(screen.queryByText('Where to stand')).toBeNull();
});

it('hides the status bar, whose text is dark in the light theme', async () => {
  await renderCamera(
    await createSeededServices({ races: [buildDraftRace()], settings: { appearance: 'light' } }),
  );

  // The last one mounted takes effect.
  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1)?.props).toMatchObject({ hidden: true });
});

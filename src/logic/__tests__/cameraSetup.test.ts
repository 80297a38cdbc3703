import { buildDraftRace, buildFinishLine, buildRaceRecord } from '../../../test/builders';
import { getInitialFraming, getNextZoom, scaleZoom, selectFrameRate } from '../cameraSetup';

describe('getInitialFraming', () => {
  const earlierLine = buildFinishLine({ x1: 0.3, x2: 0.3, widthPx: 9 });
  const lastLine = buildFinishLine({ x1: 0.6, x2: 0.6, widthPx: 12 });
  const races = [
    buildRaceRecord({ id: 'last', createdAt: 1, recordedAt: 20, finishLine: lastLine, zoom: 2 }),
    buildRaceRecord({ id: 'earlier', createdAt: 2, recordedAt: 10, finishLine: earlierLine }),
    buildDraftRace({ id: 'draft', createdAt: 3 }),
  ];

  it('has no line in a project without a recording', () => {
    expect(getInitialFraming([buildDraftRace()], 'race-1', 6)).toEqual({
      linesByOrientation: {},
      widthPx: 6,
      zoom: 1,
    });
  });

  it('takes the line and the zoom of the last recording, and the default width', () => {
    expect(getInitialFraming(races, 'draft', 6)).toEqual({
      linesByOrientation: { landscape: lastLine },
      widthPx: 6,
      zoom: 2,
    });
  });

  it('takes the line, the zoom and the width of the source race', () => {
    expect(getInitialFraming(races, 'earlier', 6)).toEqual({
      linesByOrientation: { landscape: earlierLine },
      widthPx: 9,
      zoom: 1,
    });
  });

  it('offers the line of a portrait video in portrait only', () => {
    const race = buildRaceRecord({ videoWidthPx: 720, videoHeightPx: 1280, finishLine: lastLine });

    expect(getInitialFraming([race], 'draft', 6).linesByOrientation).toEqual({ portrait: lastLine });
  });
});

it.each([
  [1, 10, 1.5],
  [2.4, 10, 3],
  [5, 10, 1],
  [2, 2.5, 1],
])('steps from zoom %d, with a maximum of %d, to %d', (zoom, maxZoom, expected) => {
  expect(getNextZoom(zoom, maxZoom)).toBe(expected);
});

it.each([
  [2, 1.23, 10, 2.5],
  [2, 0.1, 10, 1],
  [2, 9, 4, 4],
  [2, 9, 120, 5],
])('scales zoom %d by %d, with a maximum of %d, to %d', (zoom, scale, maxZoom, expected) => {
  expect(scaleZoom(zoom, scale, maxZoom)).toBe(expected);
});

it.each([
  [60, [30, 60, 120], 60],
  [240, [30, 60], 60],
  [30, [60], 60],
  [60, [], undefined],
] as const)('selects for %d fps, among %j, the rate %s', (requestedFps, supportedRates, expected) => {
  expect(selectFrameRate(requestedFps, supportedRates)).toBe(expected);
});

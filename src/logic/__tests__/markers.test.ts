import { buildFramePosition, buildLaneMarks, buildRaceRecord } from '../../../test/builders';
import { findAdjacentMarker, listMarkers } from '../markers';

const markers = listMarkers(
  buildRaceRecord({
    startFrameIndex: 60,
    laneMarks: buildLaneMarks({ 1: 633, 5: 612, 6: 612 }),
    bookmarks: [{ id: 'bookmark-1', ...buildFramePosition(30) }],
  }),
);

it('omits a start that is not set', () => {
  expect(listMarkers(buildRaceRecord())).toEqual([]);
});

it('omits the kept mark of a DNS lane', () => {
  const race = buildRaceRecord({
    athletes: [{ lane: 1, name: '', status: 'dns' }],
    laneMarks: buildLaneMarks({ 1: 600 }),
  });

  expect(listMarkers(race)).toEqual([]);
});

it.each([
  [0, 30],
  [30, 60],
  [60, 612],
  [612, 633],
  [633, undefined],
])('the marker after frame %i is on frame %s', (frameIndex, expectedIndex) => {
  expect(findAdjacentMarker(markers, frameIndex, 1)?.frameIndex).toBe(expectedIndex);
});

it.each([
  [700, 633],
  [633, 612],
  [612, 60],
  [30, undefined],
])('the marker before frame %i is on frame %s', (frameIndex, expectedIndex) => {
  expect(findAdjacentMarker(markers, frameIndex, -1)?.frameIndex).toBe(expectedIndex);
});

import { buildFramePosition, buildRaceRecord } from '../../../test/builders';
import { addBookmark, deleteBookmark, listBookmarkSplits, renameBookmark } from '../bookmarks';

const buildBookmark = (frameIndex: number, label?: string) => ({
  id: `at-${frameIndex}`,
  label,
  ...buildFramePosition(frameIndex),
});
const race = buildRaceRecord({
  status: 'reviewed',
  startFrameIndex: 60,
  bookmarks: [buildBookmark(300, 'Turn')],
});
const addAt = (frameIndex: number, label = '') =>
  addBookmark(race, { id: 'new', label, position: buildFramePosition(frameIndex) });

it('inserts a bookmark in frame order, also before the start', () => {
  expect(addAt(10)).toMatchObject({ record: { bookmarks: [{ frameIndex: 10 }, { frameIndex: 300 }] } });
});

it.each([
  ['  50 m ', '50 m'],
  ['   ', undefined],
  ['🏁'.repeat(60), '🏁'.repeat(60)],
])('stores the label %j as %j', (label, expectedLabel) => {
  const result = addAt(10, label);

  expect(result.ok && result.record.bookmarks[0]?.label).toBe(expectedLabel);
});

it.each([
  ['adding', addAt(10, 'W'.repeat(61))],
  ['renaming', renameBookmark(race, { id: 'at-300', label: 'W'.repeat(61) })],
])('rejects a label of 61 characters when %s', (_, result) => {
  expect(result).toEqual({ ok: false, error: 'tooLong' });
});

it('renames a bookmark without moving it', () => {
  expect(renameBookmark(race, { id: 'at-300', label: 'Wall' })).toMatchObject({
    record: { bookmarks: [buildBookmark(300, 'Wall')] },
  });
});

it('deletes a bookmark', () => {
  expect(deleteBookmark(race, 'at-300')).toMatchObject({ record: { bookmarks: [] } });
});

it.each([
  ['adding', addAt(10)],
  ['renaming', renameBookmark(race, { id: 'at-300', label: 'Wall' })],
  ['deleting', deleteBookmark(race, 'at-300')],
])('%s a bookmark keeps a race reviewed', (_, result) => {
  expect(result).toMatchObject({ record: { status: 'reviewed' } });
});

it('gives a split only between two bookmarks within the race', () => {
  const bookmarks = [30, 240, 363].map((frameIndex) => buildBookmark(frameIndex));

  const splits = listBookmarkSplits({ ...race, bookmarks }, 'hundredth');

  expect(splits.map(({ timeText, splitText }) => [timeText, splitText])).toEqual([
    ['−0.50', undefined],
    ['3.00', undefined],
    ['5.05', '+2.05'],
  ]);
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Athlete } from '@/logic/types';

import { buildFramePosition, buildLaneMarks, buildRaceRecord } from '../builders';
import { renderReview } from '../renderReview';

const LONG_PRESS = { duration: 700 };
const markedRace = { laneMarks: buildLaneMarks({ 3: 600 }) };
const getLaneButton = (lane: number) => screen.getByRole('button', { name: new RegExp(`^Lane ${lane},`) });

describe('a lane button', () => {
  it('stores the frame in the picture and shows its time', async () => {
    const { user, readRace } = await renderReview({ frameIndex: 612 });

    await user.press(getLaneButton(5));

    expect((await readRace()).laneMarks).toEqual(buildLaneMarks({ 5: 612 }));
    expect(getLaneButton(5)).toHaveAccessibleName('Lane 5, 10.20');
  });

  it('stores the frame that playback has reached since its last report', async () => {
    const { user, player, pressButton, readRace } = await renderReview({ frameIndex: 540 });
    await pressButton('Play');
    player.advanceSilently(1.01);

    await user.press(getLaneButton(3));

    expect(player).toMatchObject({ shownFrameIndex: 600, playback: undefined });
    expect((await readRace()).laneMarks).toEqual(buildLaneMarks({ 3: 600 }));
  });

  it('clears its mark on a long press', async () => {
    const { user, readRace } = await renderReview({ race: markedRace, frameIndex: 612 });

    await user.longPress(getLaneButton(3), LONG_PRESS);

    expect((await readRace()).laneMarks).toEqual([]);
  });

  it('does not mark an unmarked lane on a long press', async () => {
    const { user, readRace } = await renderReview({ frameIndex: 612 });

    await user.longPress(getLaneButton(3), LONG_PRESS);

    expect((await readRace()).laneMarks).toEqual([]);
  });

  it('plays no confirming haptic for a long press on an unmarked lane', async () => {
    const { user, services } = await renderReview({ frameIndex: 612 });

    await user.longPress(getLaneButton(3), LONG_PRESS);

    expect(services.system.playedHaptics).toEqual([]);
  });

  it('keeps the hidden mark of a DNS lane on a long press', async () => {
    const athletes = buildRaceRecord().athletes.map((athlete): Athlete => ({ ...athlete, status: 'dns' }));
    const { user, readRace } = await renderReview({ race: { ...markedRace, athletes } });

    await user.longPress(getLaneButton(3), LONG_PRESS);

    expect((await readRace()).laneMarks).toEqual(markedRace.laneMarks);
  });

  it('clears its mark through an accessibility action', async () => {
    const { readRace } = await renderReview({ race: markedRace });

    await act(async () =>
      fireEvent(getLaneButton(3), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } }),
    );

    expect((await readRace()).laneMarks).toEqual([]);
  });

  it('keeps the old mark, and warns, when a move is rejected', async () => {
    const { user, services, readRace } = await renderReview({ race: { ...markedRace, startFrameIndex: 60 } });

    await user.press(getLaneButton(3));

    expect(screen.getByText('Mark is before race start.')).toBeOnTheScreen();
    expect(services.system.playedHaptics).toEqual(['warning']);
    expect((await readRace()).laneMarks).toEqual(markedRace.laneMarks);
  });

  it('stays unmarked, without a confirming haptic, when the write fails', async () => {
    const { user, services } = await renderReview({ frameIndex: 600 });
    services.keyValueStore.shouldFailWrite = () => true;

    await user.press(getLaneButton(3));

    expect(getLaneButton(3)).toHaveAccessibleName('Lane 3, not marked');
    expect(services.system.playedHaptics).toEqual([]);
  });

  it('shows DNS instead of the time of a kept mark', async () => {
    const athletes = [{ lane: 1, name: 'Ada', status: 'dns' as const }];

    await renderReview({ race: { athletes, laneMarks: buildLaneMarks({ 1: 600 }) } });

    expect(getLaneButton(1)).toHaveAccessibleName('Lane 1, Ada, DNS, not marked');
  });

  it('exists only for the lanes of the race', async () => {
    await renderReview({ race: { laneCount: 5 } });

    expect(screen.getAllByRole('button', { name: /^Lane \d,/ })).toHaveLength(5);
  });
});

it('names the lane when the start would pass its mark', async () => {
  const { pressButton } = await renderReview({ race: markedRace, frameIndex: 601 });

  await pressButton('Set start');

  expect(screen.getByText(/after the mark in lane 3/)).toBeOnTheScreen();
});

it('restores a cleared mark with Undo', async () => {
  const { user, pressButton } = await renderReview({ race: markedRace });
  await user.longPress(getLaneButton(3), LONG_PRESS);

  await pressButton('Undo');

  expect(getLaneButton(3)).toHaveAccessibleName('Lane 3, 10.00');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

describe('bookmarks', () => {
  const bookmarks = [{ id: 'bookmark-1', label: 'Turn', ...buildFramePosition(360) }];
  const getLabelField = () => screen.getByLabelText('Label (optional)');

  async function openBookmarkList() {
    const review = await renderReview({ race: { bookmarks, startFrameIndex: 60 } });
    await review.pressButton('More actions');
    await review.pressButton('Bookmarks');
    return review;
  }

  it('take the frame at the tap, not the frame at Save', async () => {
    const { user, player, pressButton, readRace } = await renderReview({ frameIndex: 240 });
    await pressButton('Play');
    player.advanceSilently(1.01);

    await pressButton('Add bookmark');
    player.advanceSilently(3);
    await user.type(getLabelField(), '<b>50 m</b>');
    await pressButton('Save');

    expect((await readRace()).bookmarks).toMatchObject([{ frameIndex: 300, label: '<b>50 m</b>' }]);
  });

  it('refuse a label of 61 characters, and keep the text', async () => {
    const { user, pressButton } = await renderReview();
    await pressButton('Add bookmark');

    await user.paste(getLabelField(), 'W'.repeat(61));
    await pressButton('Save');

    expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
    expect(getLabelField()).toHaveDisplayValue('W'.repeat(61));
  });

  it('ask before a typed label is discarded', async () => {
    const { user, pressButton } = await renderReview();
    await pressButton('Add bookmark');
    await user.type(getLabelField(), 'Turn');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('are listed with their race time, and a row shows its frame', async () => {
    const { player, pressButton } = await openBookmarkList();

    await pressButton('Turn, 5.00');

    expect(player.shownFrameIndex).toBe(360);
  });

  it('are renamed from the list, which then returns', async () => {
    const { user, pressButton } = await openBookmarkList();

    await pressButton('Rename Turn');
    await user.type(getLabelField(), ' 1');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Turn 1, 5.00' })).toBeOnTheScreen();
  });

  it('are deleted from the list', async () => {
    const { pressButton, readRace } = await openBookmarkList();

    await pressButton('Delete Turn');

    expect((await readRace()).bookmarks).toEqual([]);
  });
});

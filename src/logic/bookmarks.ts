import { MAX_NAME_LENGTH } from './constants';
import { formatGap, formatRaceTime, getElapsedTime } from './raceTime';
import { type TextError, validateText } from './textValidation';
import type { Bookmark, FramePosition, Precision, RaceEdit, RecordedRace, Rejection } from './types';

type BookmarkEdit = RaceEdit<RecordedRace, Rejection<TextError>>;

export interface BookmarkSplit {
  bookmark: Bookmark;
  timeText: string;
  /** The time since the previous bookmark. Undefined for the first one of the race, and before the start. */
  splitText?: string;
}

export function validateBookmarkLabel(label: string): TextError | undefined {
  return validateText(label, { maxLength: MAX_NAME_LENGTH });
}

/** A blank label is stored as no label. */
function normalizeLabel(label: string): string | undefined {
  return label.trim() || undefined;
}

/** Keeps the bookmarks in frame order. They do not affect the results, so the race keeps its status. */
export function addBookmark(
  race: RecordedRace,
  { id, label, position }: { id: string; label: string; position: FramePosition },
): BookmarkEdit {
  const error = validateBookmarkLabel(label);
  if (error) return { ok: false, error };
  const bookmarks = [...race.bookmarks, { id, label: normalizeLabel(label), ...position }].sort(
    (first, second) => first.frameIndex - second.frameIndex,
  );
  return { ok: true, record: { ...race, bookmarks } };
}

export function renameBookmark(
  race: RecordedRace,
  { id, label }: { id: string; label: string },
): BookmarkEdit {
  const error = validateBookmarkLabel(label);
  if (error) return { ok: false, error };
  const bookmark = race.bookmarks.find((candidate) => candidate.id === id);
  if (!bookmark || bookmark.label === normalizeLabel(label)) return { ok: true, record: race };
  const renamedBookmark = { ...bookmark, label: normalizeLabel(label) };
  const bookmarks = race.bookmarks.map((other) => (other === bookmark ? renamedBookmark : other));
  return { ok: true, record: { ...race, bookmarks } };
}

export function deleteBookmark(race: RecordedRace, id: string): RaceEdit<RecordedRace> {
  const bookmarks = race.bookmarks.filter((bookmark) => bookmark.id !== id);
  return { ok: true, record: bookmarks.length === race.bookmarks.length ? race : { ...race, bookmarks } };
}

export function listBookmarkSplits(race: RecordedRace, precision: Precision): BookmarkSplit[] {
  return race.bookmarks.map((bookmark, index) => {
    const elapsed = getElapsedTime(race, bookmark.timeTicks);
    const previousBookmark = race.bookmarks[index - 1];
    const previousElapsed = previousBookmark && getElapsedTime(race, previousBookmark.timeTicks);
    return {
      bookmark,
      timeText: formatRaceTime(elapsed, precision),
      splitText:
        previousElapsed && previousElapsed.ticks >= 0
          ? formatGap(elapsed, previousElapsed, precision)
          : undefined,
    };
  });
}

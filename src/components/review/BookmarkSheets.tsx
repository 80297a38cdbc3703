import type { BookmarkSheetsState, BookmarkTarget } from '@/hooks/review/useBookmarkSheets';
import { addBookmark, deleteBookmark, renameBookmark } from '@/logic/bookmarks';
import type { RecordedRace } from '@/logic/types';
import { useServices } from '@/services/ServicesContext';
import type { PlaybackStore } from '@/store/playbackState';
import type { ReviewStore } from '@/store/reviewStore';

import { BookmarkFormSheet } from './BookmarkFormSheet';
import { BookmarkListSheet } from './BookmarkListSheet';

interface BookmarkSheetsProps {
  race: RecordedRace;
  review: ReviewStore;
  /** Undefined while there is no video. The list then still gives the times. */
  playback: PlaybackStore | undefined;
  sheets: BookmarkSheetsState;
}

export function BookmarkSheets({ race, review, playback, sheets }: BookmarkSheetsProps) {
  const { createId, system } = useServices();
  const { openSheet, form, openList, openForm, closeSheet } = sheets;

  async function saveBookmark(target: BookmarkTarget, label: string): Promise<void> {
    const { id } = target;
    const result = await review.applyEdit({ kind: 'bookmark' }, (latest) =>
      id === undefined
        ? addBookmark(latest, { id: createId(), label, position: target })
        : renameBookmark(latest, { id, label }),
    );
    if (!result.ok) return;
    system.playHaptic('light');
    closeSheet();
  }

  return (
    <>
      <BookmarkListSheet
        race={race}
        isOpen={openSheet === 'list'}
        onClose={closeSheet}
        onSelect={playback && (({ frameIndex }) => playback.moveToFrame(() => frameIndex))}
        onRename={openForm}
        onDelete={({ id }) =>
          void review.applyEdit({ kind: 'bookmark' }, (latest) => deleteBookmark(latest, id))
        }
      />
      {form && (
        <BookmarkFormSheet
          key={form.key}
          race={race}
          target={form.target}
          isOpen={openSheet === 'form'}
          onSave={(label) => saveBookmark(form.target, label)}
          onClose={closeSheet}
          onDismissed={form.target.id === undefined ? undefined : openList}
        />
      )}
    </>
  );
}

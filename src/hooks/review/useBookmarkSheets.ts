import { useState } from 'react';

import type { Bookmark, FramePosition } from '@/logic/types';

/** A position for a new bookmark, or an existing bookmark to rename. */
export type BookmarkTarget = FramePosition & Partial<Bookmark>;

export interface BookmarkSheetsState {
  openSheet: 'list' | 'form' | undefined;
  /** Kept after the form closes, so that its content stays while it fades out. `key` differs for each opening. */
  form?: { key: number; target: BookmarkTarget };
  openList(): void;
  openForm(target: BookmarkTarget): void;
  closeSheet(): void;
}

export function useBookmarkSheets(): BookmarkSheetsState {
  const [openSheet, setOpenSheet] = useState<BookmarkSheetsState['openSheet']>();
  const [form, setForm] = useState<BookmarkSheetsState['form']>();
  return {
    openSheet,
    form,
    openList: () => setOpenSheet('list'),
    openForm(target) {
      setForm((previousForm) => ({ key: (previousForm?.key ?? 0) + 1, target }));
      setOpenSheet('form');
    },
    closeSheet: () => setOpenSheet(undefined),
  };
}

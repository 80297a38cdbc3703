import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { IconMedallion } from '@/components/IconMedallion';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { useSetting } from '@/hooks/useSetting';
import { useSheetSelection } from '@/hooks/useSheetSelection';
import { type BookmarkSplit, listBookmarkSplits } from '@/logic/bookmarks';
import type { Bookmark, RecordedRace } from '@/logic/types';
import { createThemedStyles } from '@/theme/ColorSchemeContext';
import { SPACING } from '@/theme/metrics';

interface BookmarkActions {
  /** Undefined while there is no video to show the bookmark in. */
  onSelect?(bookmark: Bookmark): void;
  onRename(bookmark: Bookmark): void;
  onDelete(bookmark: Bookmark): void;
}

interface BookmarkListSheetProps extends BookmarkActions {
  race: RecordedRace;
  isOpen: boolean;
  onClose(): void;
}

export function BookmarkListSheet({
  race,
  isOpen,
  onClose,
  onSelect,
  onRename,
  onDelete,
}: BookmarkListSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const splits = listBookmarkSplits(race, useSetting('precision'));
  const { selectAction, runSelectedAction } = useSheetSelection(onClose);

  function selectBookmark(bookmark: Bookmark): void {
    onSelect?.(bookmark);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('review.bookmarks.title')}
      onClose={onClose}
      onDismissed={runSelectedAction}
    >
      {splits.length === 0 ? (
        <View style={styles.empty}>
          <IconMedallion icon={Flag} iconSize={24} />
          <AppText color="textSecondary" style={styles.emptyText}>
            {t('review.bookmarks.empty')}
          </AppText>
        </View>
      ) : (
        <View>
          {splits.map((split) => (
            <BookmarkRow
              key={split.bookmark.id}
              split={split}
              onSelect={selectBookmark}
              onRename={(bookmark) => selectAction(() => onRename(bookmark))}
              onDelete={onDelete}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

function BookmarkRow({
  split,
  onSelect,
  onRename,
  onDelete,
}: Required<BookmarkActions> & { split: BookmarkSplit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bookmark, timeText, splitText } = split;
  const label = bookmark.label ?? t('review.bookmark');
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[label, timeText, splitText].filter(Boolean).join(', ')}
        onPress={() => onSelect(bookmark)}
        testID="bookmark-row"
        style={styles.summary}
      >
        <View style={styles.names}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {label}
          </AppText>
          <AppText variant="numberCaption" color="textSecondary">
            {t('common.frame', { frameIndex: bookmark.frameIndex })}
          </AppText>
        </View>
        <View style={styles.times}>
          <AppText variant="number" color="accentText" maxFontSizeMultiplier={1.2}>
            {timeText}
          </AppText>
          {splitText !== undefined && (
            <AppText variant="numberCaption" color="textSecondary">
              {splitText}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        icon={Pencil}
        label={t('review.bookmarks.rename', { label })}
        variant="plain"
        color="textSecondary"
        onPress={() => onRename(bookmark)}
        testID="rename-bookmark"
      />
      <IconButton
        icon={Trash2}
        label={t('review.bookmarks.delete', { label })}
        variant="plain"
        color="textSecondary"
        onPress={() => onDelete(bookmark)}
        testID="delete-bookmark"
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  empty: { gap: SPACING.lg, paddingBottom: SPACING.xl },
  emptyText: { textAlign: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  summary: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  names: { flex: 1 },
  times: { alignItems: 'flex-end' },
}));

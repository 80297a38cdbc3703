import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import type { BookmarkTarget } from '@/hooks/review/useBookmarkSheets';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useSetting } from '@/hooks/useSetting';
import { formatTextError } from '@/i18n/formatTextError';
import { validateBookmarkLabel } from '@/logic/bookmarks';
import { MAX_NAME_LENGTH } from '@/logic/constants';
import { formatRaceTime, getElapsedTime } from '@/logic/raceTime';
import type { RecordedRace } from '@/logic/types';
import { SPACING } from '@/theme/metrics';

interface BookmarkFormSheetProps {
  race: RecordedRace;
  target: BookmarkTarget;
  isOpen: boolean;
  onSave(label: string): Promise<void>;
  onClose(): void;
  onDismissed?(): void;
}

export function BookmarkFormSheet({
  race,
  target,
  isOpen,
  onSave,
  onClose,
  onDismissed,
}: BookmarkFormSheetProps) {
  const { t } = useTranslation();
  const precision = useSetting('precision');
  const initialLabel = target.label ?? '';
  const [label, setLabel] = useState(initialLabel);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { runExclusive } = useExclusiveAction();
  const error = validateBookmarkLabel(label);

  // The sheet still takes taps while it fades out, and a second one must not add a second bookmark.
  function saveLabel(): void {
    if (isOpen) void runExclusive(() => onSave(label));
  }

  function requestClose(): void {
    if (label.trim() === initialLabel) onClose();
    else setIsConfirmingDiscard(true);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t(target.id === undefined ? 'review.bookmarks.newTitle' : 'review.bookmarks.renameTitle')}
      onClose={requestClose}
      onDismissed={onDismissed}
      footer={<Button label={t('common.save')} onPress={saveLabel} testID="save-bookmark" />}
    >
      <View style={styles.position}>
        <AppText variant="numberLarge" color="accentText">
          {formatRaceTime(getElapsedTime(race, target.timeTicks), precision)}
        </AppText>
        <AppText variant="numberSmall" color="textSecondary">
          {t('common.frame', { frameIndex: target.frameIndex })}
        </AppText>
      </View>
      <TextField
        label={t('review.bookmarks.label')}
        placeholder={t('review.bookmarks.placeholder')}
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={saveLabel}
        returnKeyType="done"
        errorMessage={formatTextError(error, MAX_NAME_LENGTH, t)}
        testID="bookmark-label"
      />
      <DiscardDialog
        isOpen={isConfirmingDiscard}
        onDiscard={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  position: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
});

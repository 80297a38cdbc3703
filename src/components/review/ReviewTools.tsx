import Flag from 'lucide-react-native/icons/flag';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ToolButton } from '@/components/ToolButton';
import type { MarkingActions } from '@/hooks/review/useMarkingActions';
import { useSetting } from '@/hooks/useSetting';
import type { FramePosition, RecordedRace } from '@/logic/types';
import { canRevertEdit } from '@/logic/undo';
import type { PlaybackStore } from '@/store/playbackState';
import type { ReviewStore } from '@/store/reviewStore';

interface ReviewToolsProps {
  race: RecordedRace;
  playback: PlaybackStore;
  review: ReviewStore;
  actions: MarkingActions;
  hasShortLabels: boolean;
  onAddBookmark(position: FramePosition): void;
}

export function ReviewTools({
  race,
  playback,
  review,
  actions,
  hasShortLabels,
  onAddBookmark,
}: ReviewToolsProps) {
  const { t } = useTranslation();
  const replaySeconds = useSetting('replaySeconds');
  const isReplaying = useStore(playback, ({ replayRange }) => replayRange !== undefined);
  const canReplay = useStore(playback, ({ mode, frameIndex }) => mode === 'playing' || frameIndex > 0);
  const undoEntry = useStore(review, ({ undoEntries }) => undoEntries.at(-1));

  const getLabels = (name: 'setStart' | 'addBookmark' | 'instantReplay' | 'undo') => ({
    label: t(hasShortLabels ? `review.short.${name}` : `review.${name}`),
    'aria-label': t(`review.${name}`),
  });

  return (
    <View style={styles.row}>
      <ToolButton
        icon={Timer}
        {...getLabels('setStart')}
        isActive={race.startMethod === 'notSet'}
        onPress={() => void actions.setStart()}
        testID="set-start"
      />
      <ToolButton
        icon={Flag}
        {...getLabels('addBookmark')}
        onPress={() => onAddBookmark(playback.pauseOnFrame())}
        testID="add-bookmark"
      />
      <ToolButton
        icon={Repeat}
        {...getLabels('instantReplay')}
        isActive={isReplaying}
        aria-label={t(isReplaying ? 'review.stopReplay' : 'review.instantReplay')}
        disabled={!canReplay}
        onPress={() => playback.toggleReplay(replaySeconds)}
        testID="instant-replay"
      />
      <ToolButton
        icon={Undo2}
        {...getLabels('undo')}
        disabled={!undoEntry || !canRevertEdit(race, undoEntry)}
        onPress={() => void actions.undoEdit()}
        testID="undo-edit"
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });

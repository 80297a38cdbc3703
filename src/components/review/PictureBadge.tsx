import Flag from 'lucide-react-native/icons/flag';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import type { RecordedRace } from '@/logic/types';
import type { PlaybackStore } from '@/store/playbackState';
import { PALETTES, VIDEO_COLORS } from '@/theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

interface PictureBadgeProps {
  race: RecordedRace;
  playback: PlaybackStore;
  isBelowBackButton: boolean;
}

/** Names what is in the picture: a replay, a bookmark or the start. */
export function PictureBadge({ race, playback, isBelowBackButton }: PictureBadgeProps) {
  const { t } = useTranslation();
  const isReplaying = useStore(playback, ({ replayRange }) => replayRange !== undefined);
  const bookmark = useStore(playback, ({ mode, frameIndex }) =>
    mode === 'playing' ? undefined : race.bookmarks.find((candidate) => candidate.frameIndex === frameIndex),
  );
  const isOnStart = useStore(
    playback,
    ({ mode, frameIndex }) =>
      mode !== 'playing' && race.startMethod !== 'notSet' && frameIndex === race.startFrameIndex,
  );

  function getContent() {
    const { accentText, success, textPrimary } = PALETTES.dark;
    if (isReplaying) return { Icon: Repeat, color: accentText, text: t('review.instantReplay') };
    if (bookmark) return { Icon: Flag, color: textPrimary, text: bookmark.label ?? t('review.bookmark') };
    return isOnStart ? { Icon: Timer, color: success, text: t('review.raceStart') } : undefined;
  }

  const content = getContent();
  if (!content) return null;
  return (
    <View testID="picture-badge" style={[styles.badge, isBelowBackButton && styles.belowBackButton]}>
      <content.Icon size={14} color={content.color} />
      <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.text}>
        {content.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    maxWidth: '44%',
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: VIDEO_COLORS.controlBackground,
    pointerEvents: 'none',
  },
  belowBackButton: { top: TOUCH_TARGET_SIZE + SPACING.lg },
  text: { flexShrink: 1, color: PALETTES.dark.textPrimary },
});

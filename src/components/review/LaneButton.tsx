import Check from 'lucide-react-native/icons/check';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { MarkingActions } from '@/hooks/useMarkingActions';
import { useSetting } from '@/hooks/useSetting';
import { formatAthleteName } from '@/i18n/formatAthleteName';
import { findActiveLaneMark } from '@/logic/laneMarks';
import { formatRaceTime, getElapsedTime } from '@/logic/raceTime';
import type { Athlete, RecordedRace } from '@/logic/types';
import type { PlaybackStore } from '@/store/playbackState';
import { applyOpacity, getLaneColor } from '@/theme/colors';
import { ColorSchemeContext, createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

/** `narrow` has no room for the name, and `medium` has room for a first name. */
export type LaneButtonSize = 'narrow' | 'medium' | 'wide';

/** The length of `59.99`. A longer time is set smaller, or replaced by a check mark on a narrow button. */
const MAX_SHORT_TIME_LENGTH = 5;
const MIN_NAME_WORD_LENGTH = 3;
const MAX_FONT_SCALE = 1.15;

interface LaneButtonProps {
  race: RecordedRace;
  athlete: Athlete;
  playback: PlaybackStore;
  size: LaneButtonSize;
  actions: MarkingActions;
}

/** Keeps a name such as "Team A" or "St Mary's" whole, because its first word does not identify it. */
function getFirstName(name: string): string {
  const [firstWord = '', secondWord = ''] = name.split(' ');
  return Math.min(firstWord.length, secondWord.length) >= MIN_NAME_WORD_LENGTH ? firstWord : name;
}

/** Outlined when unmarked, tinted with its time when marked, and filled when the playhead is on its mark. */
export function LaneButton({ race, athlete, playback, size, actions }: LaneButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isDark = use(ColorSchemeContext) === 'dark';
  const precision = useSetting('precision');
  const { lane, status } = athlete;
  const mark = findActiveLaneMark(race, athlete);
  const isOnMark = useStore(
    playback,
    (state) => state.mode !== 'playing' && state.frameIndex === mark?.frameIndex,
  );

  const laneColor = getLaneColor(lane);
  const name = formatAthleteName(athlete, t);
  const timeText = mark && formatRaceTime(getElapsedTime(race, mark.timeTicks), precision);
  const statusText = status && t(`review.laneStatus.${status}`);
  const valueText = statusText ?? timeText ?? '';
  const isLongValue = valueText.length > MAX_SHORT_TIME_LENGTH;
  const hasCheckMark = size === 'narrow' && isLongValue;
  const textColor = isOnMark ? 'onAccent' : 'textPrimary';
  const markedStyle = {
    borderColor: laneColor,
    backgroundColor: isOnMark ? laneColor : applyOpacity(laneColor, 0.16),
  };
  const labelParts = [
    t('common.lane', { lane }),
    athlete.name,
    statusText,
    timeText ?? t('review.notMarked'),
  ];
  const clearMark = () => void actions.clearLane(lane);

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={t('review.markHint')}
      accessibilityActions={mark ? [{ name: 'longpress', label: t('review.clearMark') }] : []}
      onAccessibilityAction={clearMark}
      onPress={() => void actions.markLane(lane)}
      onLongPress={clearMark}
      testID={`lane-button-${lane}`}
      style={[styles.button, size === 'narrow' && styles.narrowButton, mark && markedStyle]}
    >
      <View style={size === 'narrow' ? styles.column : styles.row}>
        {/* In the light scheme a lane colour is too pale for text, so it is the fill behind the number. */}
        <AppText
          variant="number"
          maxFontSizeMultiplier={1}
          color="onAccent"
          style={
            !isOnMark && (isDark ? { color: laneColor } : [styles.numberChip, { backgroundColor: laneColor }])
          }
        >
          {lane}
        </AppText>
        {hasCheckMark && <Check size={16} color={colors[textColor]} />}
        {!hasCheckMark && valueText !== '' && (
          <AppText
            variant="numberSmall"
            color={textColor}
            numberOfLines={1}
            maxFontSizeMultiplier={size === 'wide' ? MAX_FONT_SCALE : 1}
            style={(size === 'narrow' || (size === 'medium' && isLongValue)) && styles.smallValue}
          >
            {size === 'wide' ? valueText : valueText.replaceAll(' ', '')}
          </AppText>
        )}
      </View>
      {size !== 'narrow' && (
        <AppText
          variant="small"
          color={mark ? textColor : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {size === 'wide' ? name : getFirstName(name)}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  narrowButton: { paddingHorizontal: 0, borderRadius: 10 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  column: { alignItems: 'center' },
  numberChip: {
    minWidth: 20,
    overflow: 'hidden',
    borderRadius: 6,
    fontSize: 16,
    lineHeight: 22,
    textAlign: 'center',
  },
  smallValue: { fontSize: 12, lineHeight: 16, letterSpacing: -0.3 },
}));

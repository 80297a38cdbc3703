import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';
import { useStore } from 'zustand';

import { Touchable } from '@/components/Touchable';
import type { MarkingActions } from '@/hooks/review/useMarkingActions';
import { useSetting } from '@/hooks/useSetting';
import { formatAthleteName } from '@/i18n/formatAthleteName';
import { findActiveLaneMark } from '@/logic/laneMarks';
import { formatRaceTime, getElapsedTime } from '@/logic/raceTime';
import type { Athlete, RecordedRace } from '@/logic/types';
import type { PlaybackStore } from '@/store/playbackState';
import { applyOpacity, getLaneColor } from '@/theme/colors';
import { createThemedStyles } from '@/theme/ColorSchemeContext';
import { RADIUS } from '@/theme/metrics';

import { LaneButtonFace, type LaneButtonSize } from './LaneButtonFace';

const TINT_OPACITY = 0.16;

interface LaneButtonProps {
  race: RecordedRace;
  athlete: Athlete;
  playback: PlaybackStore;
  size: LaneButtonSize;
  actions: MarkingActions;
}

/** Outlined when unmarked, tinted with its time when marked, and filled when the playhead is on its mark. */
export function LaneButton({ race, athlete, playback, size, actions }: LaneButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const precision = useSetting('precision');
  const { lane, status } = athlete;
  const mark = findActiveLaneMark(race, athlete);
  const isOnMark = useStore(
    playback,
    (state) => state.mode !== 'playing' && state.frameIndex === mark?.frameIndex,
  );

  const laneColor = getLaneColor(lane);
  const timeText = mark && formatRaceTime(getElapsedTime(race, mark.timeTicks), precision);
  const statusText = status && t(`review.laneStatus.${status}`);
  const labelParts = [
    t('common.lane', { lane }),
    athlete.name,
    statusText,
    timeText ?? t('review.notMarked'),
  ];
  const markedStyle = {
    borderColor: laneColor,
    backgroundColor: isOnMark ? laneColor : applyOpacity(laneColor, TINT_OPACITY),
  };

  // An unmarked lane keeps this handler too, because without one a long press would count as a tap.
  function clearMark(): void {
    if (mark) void actions.clearLane(lane);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'longpress') clearMark();
  }

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={t('review.markHint')}
      accessibilityActions={mark ? [{ name: 'longpress', label: t('review.clearMark') }] : []}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={() => void actions.markLane(lane)}
      onLongPress={clearMark}
      testID={`lane-button-${lane}`}
      style={[styles.button, size === 'narrow' && styles.narrowButton, mark && markedStyle]}
    >
      <LaneButtonFace
        lane={lane}
        name={formatAthleteName(athlete, t)}
        valueText={statusText ?? timeText ?? ''}
        size={size}
        isFilled={isOnMark}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: 7,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  narrowButton: { paddingHorizontal: 0, borderRadius: 10 },
}));

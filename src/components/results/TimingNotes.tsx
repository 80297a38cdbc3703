import Equal from 'lucide-react-native/icons/equal';
import Pointer from 'lucide-react-native/icons/pointer';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { findCloseTies } from '@/logic/closeTies';
import type { ResultRow } from '@/logic/results';
import type { RecordedRace } from '@/logic/types';
import { describeCloseTie } from '@/report/raceReport';
import { useColors } from '@/theme/ColorSchemeContext';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

const START_APPEARANCES = {
  frame: { icon: Timer, color: 'success', actionName: 'show' },
  tapped: { icon: Pointer, color: 'accentText', actionName: 'show' },
  notSet: { icon: TriangleAlert, color: 'danger', actionName: 'set' },
} as const;

interface TimingNotesProps {
  race: RecordedRace;
  rows: readonly ResultRow[];
  onOpenFrame(frameIndex: number): void;
}

/** How the start was set, and which tied lanes crossed on different frames. */
export function TimingNotes({ race, rows, onOpenFrame }: TimingNotesProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon: StartIcon, color, actionName } = START_APPEARANCES[race.startMethod];

  return (
    <View>
      <Touchable testID="start-note" onPress={() => onOpenFrame(race.startFrameIndex)} style={styles.note}>
        <StartIcon size={18} color={colors[color]} />
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {t(`results.start.${race.startMethod}`, { frameIndex: race.startFrameIndex })}
        </AppText>
        <AppText variant="captionStrong" color="accentText">
          {t(`results.start.${actionName}`)}
        </AppText>
      </Touchable>
      {findCloseTies(rows).map((tie) => (
        <View key={tie.trailingLane} style={styles.note}>
          <Equal size={18} color={colors.accentText} />
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {describeCloseTie(tie, t)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import type { MarkingActions } from '@/hooks/review/useMarkingActions';
import type { ReviewLayout } from '@/logic/reviewLayout';
import type { RecordedRace } from '@/logic/types';
import type { PlaybackStore } from '@/store/playbackState';
import { TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { LaneButton } from './LaneButton';
import type { LaneButtonSize } from './LaneButtonFace';

interface LaneGridProps {
  race: RecordedRace;
  playback: PlaybackStore;
  layout: ReviewLayout;
  actions: MarkingActions;
}

function selectButtonSize({ controlsWidth, laneColumnCount }: ReviewLayout): LaneButtonSize {
  const columnWidth = controlsWidth / laneColumnCount;
  if (columnWidth < 84) return 'narrow';
  return columnWidth < 130 ? 'medium' : 'wide';
}

export function LaneGrid({ race, playback, layout, actions }: LaneGridProps) {
  const { laneColumnCount, isSideBySide } = layout;
  const size = selectButtonSize(layout);
  const rowCount = Math.ceil(race.athletes.length / laneColumnCount);
  // A cell past the last lane stays empty, so that every button has the same width.
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    Array.from({ length: laneColumnCount }, (_, index) => race.athletes[rowIndex * laneColumnCount + index]),
  );

  return (
    <View style={[styles.grid, isSideBySide && styles.sideGrid]}>
      {rows.map((athletes, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, size === 'narrow' && styles.narrowRow, isSideBySide && styles.sideRow]}
        >
          {athletes.map((athlete, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {athlete && (
                <LaneButton race={race} athlete={athlete} playback={playback} size={size} actions={actions} />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 6 },
  sideGrid: { flex: 1, justifyContent: 'flex-end' },
  row: { height: 54, flexDirection: 'row', gap: 6 },
  narrowRow: { height: 50, gap: 2 },
  sideRow: { flex: 1, height: 'auto', minHeight: TOUCH_TARGET_SIZE, maxHeight: 96 },
  cell: { flex: 1 },
});

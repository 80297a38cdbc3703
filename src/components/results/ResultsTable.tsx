import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { LaneChip } from '@/components/LaneChip';
import { Touchable } from '@/components/Touchable';
import type { ResultRow } from '@/logic/results';
import { createThemedStyles } from '@/theme/ColorSchemeContext';
import { TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { ResultRowView, ResultTableHeader } from './ResultRowView';

interface ResultsTableProps {
  rows: readonly ResultRow[];
  /** These lanes have no row, so the table ends with a button for each one's menu. */
  emptyLanes: readonly number[];
  areLaneMenusDisabled: boolean;
  onOpenFrame(frameIndex: number | undefined): void;
  onOpenLaneMenu(lane: number): void;
}

export function ResultsTable({
  rows,
  emptyLanes,
  areLaneMenusDisabled,
  onOpenFrame,
  onOpenLaneMenu,
}: ResultsTableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <ResultTableHeader hasRowControls />
      {rows.map((row) => (
        <ResultRowView
          key={row.lane}
          row={row}
          accessibilityHint={row.mark && t('results.table.rowHint')}
          testID={`result-row-${row.lane}`}
          onPress={() => onOpenFrame(row.mark?.frameIndex)}
        >
          <IconButton
            icon={EllipsisVertical}
            label={t('results.table.laneMenu', { lane: row.lane })}
            variant="plain"
            color="textSecondary"
            disabled={areLaneMenusDisabled}
            testID={`lane-menu-${row.lane}`}
            onPress={() => onOpenLaneMenu(row.lane)}
          />
        </ResultRowView>
      ))}
      {emptyLanes.length > 0 && (
        <View style={styles.emptyLanes}>
          <AppText variant="caption" color="textSecondary" style={styles.emptyLanesLabel}>
            {t('results.table.emptyLanes')}
          </AppText>
          {emptyLanes.map((lane) => (
            <Touchable
              key={lane}
              aria-label={t('results.table.laneMenu', { lane })}
              disabled={areLaneMenusDisabled}
              testID={`lane-menu-${lane}`}
              onPress={() => onOpenLaneMenu(lane)}
              style={styles.emptyLane}
            >
              <LaneChip lane={lane} />
            </Touchable>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  emptyLanes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: 14,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  emptyLanesLabel: { flexGrow: 1 },
  emptyLane: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

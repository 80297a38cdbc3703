import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LaneChip } from '@/components/LaneChip';
import { Touchable } from '@/components/Touchable';
import { formatAthleteName } from '@/i18n/formatAthleteName';
import type { ResultRow } from '@/logic/results';
import { getPodiumTint } from '@/theme/colors';
import { createThemedStyles } from '@/theme/ColorSchemeContext';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

/** The rank and lane columns have fixed widths. */
const MAX_COLUMN_FONT_SCALE = 1.2;

interface ResultRowViewProps {
  row: Pick<ResultRow, 'lane' | 'name' | 'rank' | 'rankText' | 'timeText' | 'gapText'>;
  /** A second line under the name. */
  detail?: string;
  accessibilityHint?: string;
  testID?: string;
  onPress(): void;
  /** A control of `TOUCH_TARGET_SIZE` at the trailing edge. */
  children?: ReactNode;
}

/** One row of a results table, with a rule above it. Ranks 1 to 3 are tinted. */
export function ResultRowView({
  row,
  detail,
  accessibilityHint,
  testID,
  onPress,
  children,
}: ResultRowViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { lane, rank, rankText, timeText, gapText } = row;
  const name = formatAthleteName(row, t);
  const podiumTint = getPodiumTint(rank);
  const isRanked = rank !== undefined;
  const rankedTimeColor = podiumTint ? 'accentText' : 'textPrimary';
  const labelParts = [
    isRanked ? `${t('results.table.rank')} ${rankText}` : rankText,
    t('common.lane', { lane }),
    row.name,
    detail,
    isRanked && timeText,
    gapText,
  ];

  return (
    <View style={[styles.row, { backgroundColor: podiumTint }]}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint={accessibilityHint}
        testID={testID}
        onPress={onPress}
        style={[styles.cells, children !== undefined && styles.cellsBeforeControl]}
      >
        <AppText
          variant={isRanked ? 'number' : 'numberSmall'}
          color={isRanked ? 'textPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          style={styles.rank}
        >
          {rankText}
        </AppText>
        <View style={styles.lane}>
          <LaneChip lane={lane} />
        </View>
        <View style={styles.athlete}>
          <AppText variant={podiumTint ? 'bodyStrong' : 'body'} style={styles.name}>
            {name}
          </AppText>
          {detail !== undefined && (
            <AppText variant="small" color="textSecondary" numberOfLines={1} style={styles.name}>
              {detail}
            </AppText>
          )}
        </View>
        <View style={styles.times}>
          <AppText
            variant="number"
            color={isRanked ? rankedTimeColor : 'textSecondary'}
            maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
            style={timeText.includes(' ') && styles.longTime}
          >
            {timeText}
          </AppText>
          {gapText !== '' && (
            <AppText
              variant="numberCaption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
            >
              {gapText}
            </AppText>
          )}
        </View>
      </Touchable>
      {children}
    </View>
  );
}

/** The column titles. `hasRowControls` leaves room for each row's trailing control. */
export function ResultTableHeader({ hasRowControls }: { hasRowControls?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const columns = [
    { title: t('results.table.rank'), style: styles.rank },
    { title: t('results.table.lane'), style: styles.lane },
    { title: t('results.table.athlete'), style: styles.athlete },
    { title: t('results.table.time'), style: undefined },
  ];
  return (
    <View aria-hidden style={[styles.header, hasRowControls && styles.headerAboveControls]}>
      {columns.map(({ title, style }) => (
        <AppText
          key={title}
          variant="small"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          style={style}
        >
          {title}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', paddingHorizontal: 14, paddingVertical: SPACING.sm },
  headerAboveControls: { paddingRight: TOUCH_TARGET_SIZE },
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderColor: colors.border },
  cells: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
  },
  cellsBeforeControl: { paddingRight: 0 },
  rank: { width: 46 },
  lane: { width: 44 },
  athlete: { flex: 1, alignItems: 'flex-start', paddingRight: SPACING.sm },
  // Shrunk to its content, a right-to-left name starts at the same x as every other name.
  name: { maxWidth: '100%' },
  times: { alignItems: 'flex-end' },
  longTime: { fontSize: 15 },
}));

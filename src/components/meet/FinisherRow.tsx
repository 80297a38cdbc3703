import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardSegment } from '@/components/CardSegment';
import { ResultRowView } from '@/components/results/ResultRowView';
import { getRacePath } from '@/hooks/navigation';
import { parseEventName } from '@/logic/eventGroups';
import type { OverallRow } from '@/logic/overallRanking';
import { createThemedStyles } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

/** A row of the overall ranking. It opens Review on the athlete's finish frame. */
export function FinisherRow({ row, isLast }: { row: OverallRow; isLast: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { race, mark } = row;
  const { heatNumber } = parseEventName(race.eventName);
  const heatName = heatNumber === undefined ? race.eventName : `${t('common.heat')} ${heatNumber}`;
  const isReviewed = race.status === 'reviewed';

  return (
    <CardSegment isFirst={false} isLast={isLast}>
      <ResultRowView
        row={row}
        detail={isReviewed ? heatName : `${heatName} · ${t('meet.ranking.notReviewed')}`}
        accessibilityHint={t('meet.ranking.openFinishHint')}
        onPress={() => router.navigate(`${getRacePath(race.id, 'review')}?frame=${mark.frameIndex}`)}
        testID="ranking-row"
      />
      {!isReviewed && <View style={styles.flag} />}
    </CardSegment>
  );
}

const useStyles = createThemedStyles((colors) => ({
  flag: {
    position: 'absolute',
    top: SPACING.md,
    bottom: SPACING.md,
    left: 0,
    width: 4,
    backgroundColor: colors.info,
    borderTopRightRadius: RADIUS.pill,
    borderBottomRightRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
}));

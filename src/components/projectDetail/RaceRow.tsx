import type { TFunction } from 'i18next';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/CardSegment';
import { IconButton } from '@/components/IconButton';
import { StatusBadge } from '@/components/StatusBadge';
import { Touchable } from '@/components/Touchable';
import { useOpenRace } from '@/hooks/navigation';
import { useSetting } from '@/hooks/useSetting';
import { formatAthleteName } from '@/i18n/formatAthleteName';
import { type RaceSummary, summarizeRace } from '@/logic/raceSummary';
import type { RaceRecord } from '@/logic/types';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { SPACING } from '@/theme/metrics';

interface RaceRowProps {
  race: RaceRecord;
  isFirst: boolean;
  isLast: boolean;
  onOpenMenu(race: RaceRecord): void;
}

function formatSummary(summary: RaceSummary, t: TFunction): string {
  switch (summary.kind) {
    case 'draft':
      return `${t('projects.race.laneCount', { count: summary.laneCount })} · ${t('common.fps', { fps: summary.fps })}`;
    case 'progress':
      return t('projects.race.progress', { markedCount: summary.markedCount, count: summary.starterCount });
    case 'winners':
      return summary.winners.map((winner) => formatAthleteName(winner, t)).join(' / ');
  }
}

export const RaceRow = memo(function RaceRow({ race, isFirst, isLast, onOpenMenu }: RaceRowProps) {
  const { t } = useTranslation();
  const openRace = useOpenRace();
  const styles = useStyles();
  const summary = summarizeRace(race, useSetting('precision'));
  const summaryText = formatSummary(summary, t);
  const hasWinner = summary.kind === 'winners';
  const summaryLabel = hasWinner
    ? t('projects.race.wonBy', { names: summaryText, time: summary.timeText })
    : summaryText;

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View style={[styles.row, !isFirst && styles.divided]}>
        <Touchable
          aria-label={`${race.eventName}, ${t(`common.status.${race.status}`)}, ${summaryLabel}`}
          onPress={() => openRace(race)}
          style={styles.content}
          testID="race-row"
        >
          <View style={styles.texts}>
            {/* Never truncated: the heat number at its end tells the rows of a group apart. */}
            <AppText variant="bodyStrong">{race.eventName}</AppText>
            {hasWinner ? (
              <WinnerLine names={summaryText} timeText={summary.timeText} />
            ) : (
              <AppText variant="caption" color="textSecondary">
                {summaryText}
              </AppText>
            )}
          </View>
          <StatusBadge status={race.status} />
        </Touchable>
        <IconButton
          icon={EllipsisVertical}
          label={t('projects.actionsFor', { name: race.eventName })}
          variant="plain"
          color="textSecondary"
          onPress={() => onOpenMenu(race)}
          testID="open-race-menu"
        />
      </View>
    </CardSegment>
  );
});

/** The time moves to a second line when the names leave it no room. */
function WinnerLine({ names, timeText }: { names: string; timeText: string }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.winnerLine}>
      <View style={styles.winner}>
        <View>
          <Trophy size={14} color={colors.accentText} />
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.names}>
          {names}
        </AppText>
      </View>
      <AppText variant="numberSmall">{timeText}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderTopColor: colors.border },
  divided: { borderTopWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  winnerLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  winner: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  names: { flexShrink: 1 },
}));

import { FlashList } from '@shopify/flash-list';
import Flag from 'lucide-react-native/icons/flag';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/CardSegment';
import { IconMedallion } from '@/components/IconMedallion';
import { ResultTableHeader } from '@/components/results/ResultRowView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import { TotalsCard } from '@/components/TotalsCard';
import { getProjectPath, navigateBack } from '@/hooks/navigation';
import { useSetting } from '@/hooks/useSetting';
import type { EventGroup } from '@/logic/eventGroups';
import {
  computeOverallRanking,
  type OverallRanking,
  type OverallRow,
  type UnrankedHeat,
} from '@/logic/overallRanking';
import type { Project } from '@/logic/types';
import { SPACING } from '@/theme/metrics';

import { FinisherRow } from './FinisherRow';
import { Notice } from './Notice';
import { UnrankedHeatRow } from './UnrankedHeatRow';

type ListItem = { key: string } & (
  | { type: 'finisher'; row: OverallRow; isLast: boolean }
  | { type: 'tappedStartNote' | 'unrankedHeading' }
  | { type: 'unrankedHeat'; heat: UnrankedHeat; isFirst: boolean; isLast: boolean }
);

function createListItems({ rows, unrankedHeats }: OverallRanking): ListItem[] {
  const items: ListItem[] = rows.map((row, index) => ({
    key: `${row.race.id}:${row.lane}`,
    type: 'finisher',
    row,
    isLast: index === rows.length - 1,
  }));
  if (rows.some(({ race }) => race.startMethod === 'tapped'))
    items.push({ key: 'note', type: 'tappedStartNote' });
  if (unrankedHeats.length > 0) items.push({ key: 'heading', type: 'unrankedHeading' });
  unrankedHeats.forEach((heat, index) => {
    const position = { isFirst: index === 0, isLast: index === unrankedHeats.length - 1 };
    items.push({ key: heat.race.id, type: 'unrankedHeat', heat, ...position });
  });
  return items;
}

function RankingHeader({ rows, unrankedHeats }: OverallRanking) {
  const { t } = useTranslation();
  const rankedHeats = [...new Set(rows.map(({ race }) => race))];
  const reviewedCount = rankedHeats.filter(({ status }) => status === 'reviewed').length;
  const incompleteHeatCount = unrankedHeats.filter(({ reason }) => reason !== 'notRecorded').length;
  const cautions = [
    reviewedCount < rankedHeats.length && t('meet.ranking.provisional'),
    incompleteHeatCount > 0 && t('meet.ranking.heatsMissing', { count: incompleteHeatCount }),
  ].filter(Boolean);

  return (
    <View style={styles.header}>
      <TotalsCard
        totals={[
          { label: t('meet.ranking.totals.finishers', { count: rows.length }), value: rows.length },
          { label: t('meet.ranking.totals.heats', { count: rankedHeats.length }), value: rankedHeats.length },
          {
            label: t('meet.ranking.totals.reviewed', { count: reviewedCount }),
            value: reviewedCount,
            color: 'success',
          },
        ]}
      />
      {cautions.length > 0 && <Notice icon={Flag} color="info" message={cautions.join(' ')} />}
      <CardSegment isFirst isLast={false}>
        <ResultTableHeader />
      </CardSegment>
    </View>
  );
}

function EmptyRanking() {
  const { t } = useTranslation();
  return (
    <View style={styles.empty}>
      <IconMedallion icon={ListOrdered} />
      <AppText variant="title" role="heading" style={styles.centered}>
        {t('meet.ranking.emptyTitle')}
      </AppText>
      <AppText color="textSecondary" style={styles.centered}>
        {t('meet.ranking.emptyMessage')}
      </AppText>
    </View>
  );
}

export function RankingScreen({ project, group }: { project: Project; group: EventGroup }) {
  const { t } = useTranslation();
  const precision = useSetting('precision');
  const ranking = useMemo(() => computeOverallRanking(group.races, precision), [group, precision]);
  const items = useMemo(() => createListItems(ranking), [ranking]);

  function renderItem({ item }: { item: ListItem }) {
    switch (item.type) {
      case 'finisher':
        return <FinisherRow row={item.row} isLast={item.isLast} />;
      case 'tappedStartNote':
        return (
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {t('meet.ranking.tappedStart')}
          </AppText>
        );
      case 'unrankedHeading':
        return <SectionLabel style={styles.heading}>{t('meet.ranking.unrankedHeading')}</SectionLabel>;
      case 'unrankedHeat':
        return <UnrankedHeatRow heat={item.heat} isFirst={item.isFirst} isLast={item.isLast} />;
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('meet.ranking.title')}
        subtitle={[group.name, project.name].filter(Boolean).join(' · ')}
        onBack={() => navigateBack(getProjectPath(project.id))}
      />
      <FlashList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListHeaderComponent={ranking.rows.length > 0 ? <RankingHeader {...ranking} /> : <EmptyRanking />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md },
  note: { paddingTop: SPACING.md },
  heading: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  empty: { alignSelf: 'center', maxWidth: 360, gap: SPACING.md, padding: SPACING.xl },
  centered: { textAlign: 'center' },
});

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatusBadge } from '@/components/StatusBadge';
import { getRacePath, navigateBack } from '@/hooks/navigation';
import { useRaceExport } from '@/hooks/results/useRaceExport';
import { useSetting } from '@/hooks/useSetting';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { formatAthleteName } from '@/i18n/formatAthleteName';
import { isolateBidiText } from '@/i18n/isolateBidiText';
import { computeResults } from '@/logic/results';
import type { Project, RecordedRace } from '@/logic/types';
import { SPACING } from '@/theme/metrics';

import { LaneStatusMenu } from './LaneStatusMenu';
import { NoMarksCard } from './NoMarksCard';
import { ResultsActions } from './ResultsActions';
import { ResultsTable } from './ResultsTable';
import { ReviewHistory } from './ReviewHistory';
import { TimingNotes } from './TimingNotes';
import { WinnerFrame } from './WinnerFrame';

/** A landscape window lower than this puts the actions beside the table. */
const MIN_STACKED_LAYOUT_HEIGHT = 500;

export function ResultsScreen({ project, race }: { project: Project; race: RecordedRace }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const hasSidebar = width > height && height < MIN_STACKED_LAYOUT_HEIGHT;
  const laneMenu = useSheetTarget<number>();
  const raceExport = useRaceExport(project, race);

  const rows = computeResults(race, useSetting('precision'));
  const winners = rows.filter(({ rank }) => rank === 1);
  const winningMark = winners[0]?.mark;
  const emptyLanes = race.athletes.filter(({ status }) => status === 'empty').map(({ lane }) => lane);
  const reviewPath = getRacePath(race.id, 'review');

  function openReview(frameIndex?: number): void {
    router.dismissTo(frameIndex === undefined ? reviewPath : `${reviewPath}?frame=${frameIndex}`);
  }

  const winnerFrame = winningMark && (
    <WinnerFrame
      race={race}
      frameIndex={winningMark.frameIndex}
      names={winners.map((row) => isolateBidiText(formatAthleteName(row, t))).join(' · ')}
      onPress={() => openReview(winningMark.frameIndex)}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('results.title')}
        subtitle={`${isolateBidiText(race.eventName)} · ${t('common.fps', { fps: race.fps })}`}
        onBack={() => navigateBack(reviewPath)}
      >
        <StatusBadge status={race.status} />
      </ScreenHeader>
      <View style={[styles.body, hasSidebar && styles.bodyWithSidebar]}>
        <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
          {race.laneMarks.length === 0 && <NoMarksCard onOpenReview={() => openReview()} />}
          {!hasSidebar && winnerFrame}
          <View>
            <ResultsTable
              rows={rows}
              emptyLanes={emptyLanes}
              onOpenFrame={openReview}
              // An edit would make the running export stale, and iOS cannot show its dialog over the menu.
              areLaneMenusDisabled={raceExport.isRunning}
              onOpenLaneMenu={laneMenu.open}
            />
            <TimingNotes race={race} rows={rows} onOpenFrame={openReview} />
          </View>
          {hasSidebar && winnerFrame}
          <ReviewHistory sessions={race.reviewSessions} />
        </ScrollView>
        <ResultsActions race={race} raceExport={raceExport} isSidebar={hasSidebar} />
      </View>
      {laneMenu.target !== undefined && (
        <LaneStatusMenu
          isOpen={laneMenu.isOpen}
          race={race}
          lane={laneMenu.target}
          onClose={laneMenu.close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  bodyWithSidebar: { flexDirection: 'row' },
  scrollView: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LaneChip } from '@/components/LaneChip';
import { formatAthleteName } from '@/i18n/formatAthleteName';
import { findStarter, type ImportAction, type PlannedRace } from '@/logic/startList/planImport';
import type { Athlete } from '@/logic/types';
import { applyOpacity, type ColorName } from '@/theme/colors';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

const ACTION_COLORS: Record<ImportAction, ColorName> = {
  create: 'success',
  update: 'info',
  skipUnchanged: 'textSecondary',
  skipRecorded: 'textSecondary',
};

interface LaneLineProps {
  lane: number;
  athletes: readonly Athlete[];
  /** The athletes of the draft that the import replaces. */
  previousAthletes?: readonly Athlete[];
}

function LaneLine({ lane, athletes, previousAthletes = athletes }: LaneLineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const starter = findStarter(athletes, lane);
  const previousStarter = findStarter(previousAthletes, lane);
  const formatStarter = (athlete?: Athlete) =>
    athlete ? formatAthleteName(athlete, t) : t('meet.import.emptyLane');
  const change =
    starter?.name === previousStarter?.name
      ? undefined
      : t('meet.import.previously', { name: formatStarter(previousStarter) });

  return (
    <View
      accessible
      aria-label={[t('common.lane', { lane }), formatStarter(starter), change].filter(Boolean).join(', ')}
      style={styles.lane}
    >
      {starter ? (
        <LaneChip lane={lane} />
      ) : (
        <View style={styles.emptyChip}>
          <AppText variant="numberSmall" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {lane}
          </AppText>
        </View>
      )}
      <View style={styles.names}>
        <AppText color={starter?.name ? 'textPrimary' : 'textSecondary'} style={styles.name}>
          {formatStarter(starter)}
        </AppText>
        {change !== undefined && (
          <AppText variant="small" color="info" style={styles.name}>
            {change}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function PlannedRaceCard({ plannedRace }: { plannedRace: PlannedRace }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { action, eventName, athletes, existingRace } = plannedRace;
  const isSkipped = action === 'skipUnchanged' || action === 'skipRecorded';
  const laneCount = Math.max(athletes.length, existingRace?.laneCount ?? 0);
  const color = ACTION_COLORS[action];

  return (
    <Card style={styles.card} testID="planned-race">
      <View accessible style={styles.header}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.title}>
            {existingRace?.eventName ?? eventName}
          </AppText>
          <View style={[styles.badge, { backgroundColor: applyOpacity(colors[color], 0.13) }]}>
            <AppText
              variant="numberSmall"
              color={color}
              maxFontSizeMultiplier={1.3}
              style={styles.badgeLabel}
            >
              {t(`meet.import.action.${action}`)}
            </AppText>
          </View>
        </View>
        {isSkipped && (
          <AppText variant="caption" color="textSecondary">
            {t(`meet.import.skipReason.${action}`)}
          </AppText>
        )}
      </View>
      {!isSkipped && (
        <View style={styles.lanes}>
          {Array.from({ length: laneCount }, (_, index) => (
            <LaneLine
              key={index}
              lane={index + 1}
              athletes={athletes}
              previousAthletes={existingRace?.athletes}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { marginBottom: SPACING.md },
  header: { gap: SPACING.xs, paddingHorizontal: 14, paddingVertical: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
  badgeLabel: { fontSize: 12, lineHeight: 16 },
  lanes: { gap: SPACING.sm, padding: 14, borderTopWidth: 1, borderColor: colors.border },
  lane: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  emptyChip: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
  names: { flex: 1, alignItems: 'flex-start' },
  name: { maxWidth: '100%' },
}));

import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { STATUS_COLORS } from '@/components/StatusBadge';
import { TotalsCard } from '@/components/TotalsCard';
import { useVideoSizeBytes } from '@/hooks/projects/useVideoSizeBytes';
import { useSetting } from '@/hooks/useSetting';
import { formatByteSize } from '@/i18n/formatByteSize';
import type { RaceCounts } from '@/logic/projectSummary';
import type { RaceRecord, RaceStatus } from '@/logic/types';
import { useColors } from '@/theme/ColorSchemeContext';
import { SPACING } from '@/theme/metrics';

const STATUSES: RaceStatus[] = ['draft', 'recorded', 'reviewed'];

interface ProjectTotalsProps {
  races: readonly RaceRecord[];
  raceCounts: RaceCounts;
}

/** The number of races in each status, and the storage that their videos take. */
export function ProjectTotals({ races, raceCounts }: ProjectTotalsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useSetting('language');
  const sizeBytes = useVideoSizeBytes(races);
  const videos = t('projects.videoCount', { count: raceCounts.videos });
  const totals = STATUSES.map((status) => ({
    label: t(`common.status.${status}`),
    value: raceCounts[status],
    color: STATUS_COLORS[status],
  }));

  return (
    <View>
      <TotalsCard totals={totals} />
      {raceCounts.videos > 0 && (
        <View style={styles.storage}>
          <HardDrive size={14} color={colors.textSecondary} />
          <AppText variant="small" color="textSecondary" style={styles.storageText}>
            {sizeBytes === undefined
              ? videos
              : t('projects.detail.storage', { videos, size: formatByteSize(sizeBytes, language) })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  storage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingTop: SPACING.sm,
  },
  storageText: { flexShrink: 1 },
});

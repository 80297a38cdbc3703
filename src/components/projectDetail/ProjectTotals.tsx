import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { STATUS_COLORS } from '@/components/StatusBadge';
import { useSetting } from '@/hooks/useSetting';
import { useVideoSizeBytes } from '@/hooks/useVideoSizeBytes';
import { formatByteSize } from '@/i18n/formatByteSize';
import { countVideos, type RaceCounts } from '@/logic/projectSummary';
import type { RaceRecord, RaceStatus } from '@/logic/types';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { SPACING } from '@/theme/metrics';

const STATUSES: RaceStatus[] = ['draft', 'recorded', 'reviewed'];

/** The number of races in each status, and the storage that their videos take. */
export function ProjectTotals({
  races,
  raceCounts,
}: {
  races: readonly RaceRecord[];
  raceCounts: RaceCounts;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const language = useSetting('language');
  const sizeBytes = useVideoSizeBytes(races);
  const videoCount = countVideos(raceCounts);
  const videos = t('projects.videoCount', { count: videoCount });

  return (
    <Card>
      <View style={styles.counts}>
        {STATUSES.map((status) => (
          <View
            key={status}
            accessible
            aria-label={`${t(`common.status.${status}`)}: ${raceCounts[status]}`}
            style={styles.count}
          >
            <AppText variant="numberLarge" color={STATUS_COLORS[status]} maxFontSizeMultiplier={1.3}>
              {raceCounts[status]}
            </AppText>
            <AppText variant="small" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {t(`common.status.${status}`)}
            </AppText>
          </View>
        ))}
      </View>
      {videoCount > 0 && (
        <View style={styles.storage}>
          <HardDrive size={14} color={colors.textSecondary} />
          <AppText variant="small" color="textSecondary" style={styles.storageText} testID="video-storage">
            {sizeBytes === undefined
              ? videos
              : t('projects.detail.storage', { videos, size: formatByteSize(sizeBytes, language) })}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  counts: { flexDirection: 'row', paddingVertical: SPACING.md },
  count: { flex: 1, alignItems: 'center', gap: 2 },
  storage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  storageText: { flexShrink: 1 },
}));

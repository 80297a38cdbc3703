import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FlagOff from 'lucide-react-native/icons/flag-off';
import TimerOff from 'lucide-react-native/icons/timer-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/CardSegment';
import { Touchable } from '@/components/Touchable';
import { useOpenRace } from '@/hooks/navigation';
import type { UnrankedHeat } from '@/logic/overallRanking';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { SPACING } from '@/theme/metrics';

const REASON_ICONS: Record<UnrankedHeat['reason'], LucideIcon> = {
  notRecorded: VideoOff,
  startNotSet: TimerOff,
  noFinishers: FlagOff,
};

export function UnrankedHeatRow({
  heat: { race, reason },
  isFirst,
  isLast,
}: {
  heat: UnrankedHeat;
  isFirst: boolean;
  isLast: boolean;
}) {
  const { t } = useTranslation();
  const openRace = useOpenRace();
  const styles = useStyles();
  const colors = useColors();
  const Icon = REASON_ICONS[reason];
  const reasonText = t(`meet.ranking.reason.${reason}`);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable
        aria-label={`${race.eventName}, ${reasonText}`}
        onPress={() => openRace(race)}
        style={[styles.row, !isFirst && styles.divider]}
        testID="unranked-heat"
      >
        <Icon size={20} color={reason === 'notRecorded' ? colors.textSecondary : colors.accentText} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{race.eventName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {reasonText}
          </AppText>
        </View>
        <ChevronRight size={18} color={colors.textSecondary} />
      </Touchable>
    </CardSegment>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  texts: { flex: 1 },
}));

import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconMedallion } from '@/components/IconMedallion';
import { StateMessage } from '@/components/StateMessage';
import { getRacePath } from '@/hooks/navigation';
import type { VideoFault } from '@/hooks/review/useReviewVideo';
import type { RecordedRace } from '@/logic/types';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { SPACING } from '@/theme/metrics';

/** Covers the workspace, so that nothing is marked before there is a picture. */
export function VideoLoading() {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View accessible aria-busy testID="review-loading" style={[StyleSheet.absoluteFill, styles.loading]}>
      <ActivityIndicator size="large" color={colors.accentText} />
      <AppText color="textSecondary">{t('review.loading')}</AppText>
    </View>
  );
}

interface VideoFaultMessageProps {
  race: RecordedRace;
  fault: VideoFault;
  onRetry(): void;
}

export function VideoFaultMessage({ race, fault, onRetry }: VideoFaultMessageProps) {
  const { t } = useTranslation();
  const markCount = race.laneMarks.length;
  const consequence = markCount > 0 ? t('review.marksKept', { count: markCount }) : t('review.detailsKept');
  return (
    <StateMessage
      illustration={<IconMedallion icon={fault === 'missing' ? VideoOff : FileX} color="danger" />}
      title={t(`review.${fault}.title`)}
      message={`${t(`review.${fault}.message`)} ${consequence}`}
    >
      {markCount > 0 && (
        <Button
          label={t('review.showResults')}
          onPress={() => router.navigate(getRacePath(race.id, 'results'))}
          testID="show-kept-results"
        />
      )}
      {fault === 'unreadable' && (
        <Button
          label={t('common.retry')}
          icon={RotateCw}
          variant="secondary"
          onPress={onRetry}
          testID="retry-video"
        />
      )}
      <Button
        label={t('review.menu.reRecord')}
        icon={Video}
        variant="secondary"
        onPress={() => router.replace(getRacePath(race.id, 'camera'))}
        testID="replace-video"
      />
    </StateMessage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  loading: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    backgroundColor: colors.background,
  },
}));

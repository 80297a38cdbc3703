import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { estimateRecordingMinutes, getMaxRecordingBytes } from '@/logic/recordingStorage';
import { SPACING } from '@/theme/metrics';

import { OverlayPanel } from './OverlayPanel';

interface CameraHeaderProps {
  eventName: string;
  fps: number;
  freeBytes: number | null;
  onClose(): void;
}

export function CameraHeader({ eventName, fps, freeBytes, onClose }: CameraHeaderProps) {
  const { t } = useTranslation();
  const details = [t('common.fps', { fps })];
  if (freeBytes !== null) {
    const minutes = Math.floor(estimateRecordingMinutes(getMaxRecordingBytes(freeBytes), fps));
    details.push(t('camera.spaceLeft', { minutes: minutes === 0 ? '<1' : minutes }));
  }
  return (
    <View style={styles.header}>
      <IconButton
        icon={X}
        label={t('camera.close')}
        variant="overlay"
        onPress={onClose}
        testID="close-camera"
      />
      <OverlayPanel style={styles.titles}>
        <AppText variant="bodyStrong" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {eventName}
        </AppText>
        <AppText variant="small" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {details.join(' · ')}
        </AppText>
      </OverlayPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flexShrink: 1, paddingHorizontal: 18, paddingVertical: SPACING.xs },
});

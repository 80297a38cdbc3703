import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { getNextZoom } from '@/logic/cameraSetup';
import { VIDEO_COLORS } from '@/theme/colors';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/theme/metrics';

interface ZoomButtonProps {
  zoom: number;
  maxZoom: number;
  onChange(zoom: number): void;
}

export function ZoomButton({ zoom, maxZoom, onChange }: ZoomButtonProps) {
  const { t } = useTranslation();
  const roundedZoom = Math.round(zoom * 10) / 10;
  return (
    <Touchable
      aria-label={t('camera.zoom', { zoom: roundedZoom })}
      disabled={maxZoom <= 1}
      onPress={() => onChange(getNextZoom(zoom, maxZoom))}
      testID="change-zoom"
      style={styles.button}
    >
      <AppText
        variant="numberSmall"
        color={zoom > 1 ? 'accentText' : 'textPrimary'}
        maxFontSizeMultiplier={1.3}
      >
        {roundedZoom}×
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: VIDEO_COLORS.controlBackground,
    borderRadius: RADIUS.pill,
  },
});

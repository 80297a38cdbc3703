import ImageOff from 'lucide-react-native/icons/image-off';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { FinishLineOverlay } from '@/components/FinishLineOverlay';
import { Touchable } from '@/components/Touchable';
import { useFrameImage } from '@/hooks/results/useFrameImage';
import { useViewSize } from '@/hooks/useViewSize';
import { cropFrameToBanner } from '@/logic/frameCrop';
import { getLineSegment, type Size } from '@/logic/frameGeometry';
import type { RecordedRace } from '@/logic/types';
import { PALETTES, VIDEO_COLORS } from '@/theme/colors';
import { ColorSchemeContext, createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

const ASPECT_RATIOS = { landscapeVideo: 2.35, portraitVideo: 2 };

interface WinnerFrameProps {
  race: RecordedRace;
  frameIndex: number;
  /** Every athlete with rank 1. */
  names: string;
  onPress(): void;
}

export function WinnerFrame({ race, frameIndex, names, onPress }: WinnerFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const image = useFrameImage(race.videoUri, frameIndex);
  const { viewSize, onLayout } = useViewSize();
  const aspectRatio =
    race.videoHeightPx > race.videoWidthPx ? ASPECT_RATIOS.portraitVideo : ASPECT_RATIOS.landscapeVideo;

  return (
    <Touchable
      aria-label={t('results.winner.label', { names })}
      accessibilityHint={t('results.table.rowHint')}
      testID="winner-frame"
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.frame, { aspectRatio }]}
    >
      {image.status === 'loading' && <ActivityIndicator color={colors.textSecondary} />}
      {image.status === 'unavailable' && (
        <View style={styles.placeholder} testID="winner-placeholder">
          <ImageOff size={24} color={colors.textSecondary} />
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t('results.winner.unavailable')}
          </AppText>
        </View>
      )}
      {image.status === 'ready' && viewSize && (
        <CroppedFrame race={race} imageUri={image.imageUri} viewSize={viewSize} />
      )}
      <View style={styles.captionRow}>
        <View style={styles.caption}>
          <Trophy size={16} color={PALETTES.dark.accentText} />
          <ColorSchemeContext value="dark">
            <AppText
              variant="captionStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.names}
            >
              {names}
            </AppText>
          </ColorSchemeContext>
        </View>
      </View>
    </Touchable>
  );
}

/** The image and the line are positioned by the same rectangle, so no crop can separate them. */
function CroppedFrame({
  race,
  imageUri,
  viewSize,
}: {
  race: RecordedRace;
  imageUri: string;
  viewSize: Size;
}) {
  const styles = useStyles();
  const { finishLine, videoWidthPx, videoHeightPx } = race;
  const { x, y, width, height } = cropFrameToBanner({ width: videoWidthPx, height: videoHeightPx }, viewSize);
  const segment = useDerivedValue(() => getLineSegment(finishLine, { x: 0, y: 0, width, height }));
  const source = { uri: imageUri };

  return (
    <>
      {x >= 1 && <Image source={source} blurRadius={16} style={[StyleSheet.absoluteFill, styles.backdrop]} />}
      <View style={[styles.picture, { left: x, top: y, width, height }]}>
        <Image source={source} resizeMode="stretch" style={StyleSheet.absoluteFill} testID="winner-image" />
        <FinishLineOverlay segment={segment} widthPx={finishLine.widthPx} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  placeholder: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xxl },
  backdrop: { opacity: 0.45 },
  picture: { position: 'absolute', overflow: 'hidden' },
  captionRow: { position: 'absolute', left: 10, right: 10, bottom: 10, flexDirection: 'row' },
  caption: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: VIDEO_COLORS.controlBackground,
  },
  names: { flexShrink: 1 },
}));

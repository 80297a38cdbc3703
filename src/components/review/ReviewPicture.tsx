import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { FinishLineEditor } from '@/components/FinishLineEditor';
import { FinishLineOverlay } from '@/components/FinishLineOverlay';
import type { LineAdjustment } from '@/hooks/review/useLineAdjustment';
import { usePictureZoom } from '@/hooks/review/usePictureZoom';
import { useViewSize } from '@/hooks/useViewSize';
import { fitFrameInView, getLineSegment } from '@/logic/frameGeometry';
import type { FinishLine } from '@/logic/types';
import { getZoomedFrameRect } from '@/logic/zoom';
import type { PlaybackStore } from '@/store/playbackState';
import { SPACING } from '@/theme/metrics';

import { PictureButton } from './PictureButton';
import { SpeedButton } from './SpeedControls';

interface ReviewPictureProps {
  playback: PlaybackStore;
  finishLine: FinishLine;
  lineAdjustment: LineAdjustment;
  /** The readout lies along the bottom of the picture, so the buttons form a column, with the speed button. */
  hasOverlayControls: boolean;
}

/** The video with its finish line, filling the parent. The line is drawn unscaled, outside the zoomed view. */
export function ReviewPicture({
  playback,
  finishLine,
  lineAdjustment,
  hasOverlayControls,
}: ReviewPictureProps) {
  const { t } = useTranslation();
  const { table, PictureView } = playback;
  const { draftLine, updateDraft } = lineAdjustment;
  const [isLineHidden, setIsLineHidden] = useState(false);
  const { width: windowWidth } = useWindowDimensions();
  // The video view is mounted before the first layout, so that the file starts loading at once.
  const { viewSize = { width: windowWidth, height: 1 }, onLayout } = useViewSize();

  const frameSize = { width: table.widthPx, height: table.heightPx };
  const frameRect = fitFrameInView(frameSize, viewSize, 'contain');
  const bounds = { viewSize, frameRect };
  const { zoom, gesture, zoomFactor, toggleZoom } = usePictureZoom(bounds, !draftLine);

  const segment = useDerivedValue(() => getLineSegment(finishLine, getZoomedFrameRect(zoom.get(), bounds)));
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const { x: left, y: top, width, height } = frameRect;
  const lineCenter = { x: (finishLine.x1 + finishLine.x2) / 2, y: (finishLine.y1 + finishLine.y2) / 2 };
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} testID="review-picture" style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.frame, { left, top, width, height }, zoomStyle]}>
            <PictureView />
          </Animated.View>
          {!draftLine && !isLineHidden && (
            <FinishLineOverlay segment={segment} widthPx={finishLine.widthPx} />
          )}
        </View>
      </GestureDetector>
      {draftLine ? (
        <FinishLineEditor
          finishLine={draftLine}
          frameRect={frameRect}
          viewSize={viewSize}
          onChange={updateDraft}
        />
      ) : (
        <View style={[styles.buttons, hasOverlayControls && styles.buttonColumn]}>
          <PictureButton
            label={t(zoomFactor === 1 ? 'review.zoomIn' : 'review.resetZoom')}
            content={zoomFactor === 1 ? ZoomIn : `${zoomFactor}×`}
            isActive={zoomFactor !== 1}
            onPress={() => toggleZoom(lineCenter)}
            testID="toggle-zoom"
          />
          <PictureButton
            label={t(isLineHidden ? 'review.showLine' : 'review.hideLine')}
            content={isLineHidden ? EyeOff : Eye}
            isActive={isLineHidden}
            onPress={() => setIsLineHidden(!isLineHidden)}
            testID="toggle-line"
          />
          {hasOverlayControls && <SpeedButton playback={playback} isOverlay />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs / 2,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  buttonColumn: { flexDirection: 'column', alignItems: 'flex-end' },
});

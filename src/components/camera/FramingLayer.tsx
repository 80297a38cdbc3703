import Scan from 'lucide-react-native/icons/scan';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { FinishLineEditor } from '@/components/FinishLineEditor';
import { FinishLineOverlay } from '@/components/FinishLineOverlay';
import type { FramingControls } from '@/hooks/camera/useFraming';
import { scaleZoom } from '@/logic/cameraSetup';
import { getMidpoint, getVisibleSegment, type Viewport } from '@/logic/finishLineEditing';
import { getLineSegment, type Point, type Rect } from '@/logic/frameGeometry';
import type { FinishLine } from '@/logic/types';
import type { CameraSession } from '@/services/camera';
import { PALETTES } from '@/theme/colors';

const RETICLE_SIZE = 72;
const RETICLE_VISIBILITY_MS = 1500;

interface FramingLayerProps {
  finishLine: FinishLine;
  viewport: Viewport;
  session: CameraSession | undefined;
  zoom: number;
  framing: FramingControls;
}

/** Before recording: drag the line, tap elsewhere to focus, pinch to zoom. */
export function FramingLayer({ finishLine, viewport, session, zoom, framing }: FramingLayerProps) {
  const { t } = useTranslation();
  const [focusPoint, setFocusPoint] = useState<Point>();
  const pinch = useSharedValue({ initialZoom: zoom, zoom });
  const { setZoom } = framing;
  const maxZoom = session?.maxZoom ?? zoom;

  useEffect(() => {
    if (!focusPoint) return;
    const timeoutId = setTimeout(() => setFocusPoint(undefined), RETICLE_VISIBILITY_MS);
    return () => clearTimeout(timeoutId);
  }, [focusPoint]);

  function focusAt(point: Point) {
    if (!session) return;
    setFocusPoint(point);
    const { x, y } = viewport.frameRect;
    // The camera rejects a request that the next tap supersedes. The picture shows whether it focused.
    void Promise.allSettled([session.focusAt({ x: point.x - x, y: point.y - y })]);
  }

  const tapGesture = Gesture.Tap()
    .withTestId('focus')
    .maxDistance(12)
    .onEnd(({ x, y }, isSuccessful) => {
      'worklet';
      if (isSuccessful) scheduleOnRN(focusAt, { x, y });
    });
  const pinchGesture = Gesture.Pinch()
    .withTestId('zoom')
    .onStart(() => {
      'worklet';
      pinch.set({ initialZoom: zoom, zoom });
    })
    .onUpdate(({ scale }) => {
      'worklet';
      const state = pinch.get();
      const nextZoom = scaleZoom(state.initialZoom, scale, maxZoom);
      if (nextZoom === state.zoom) return;
      pinch.set({ ...state, zoom: nextZoom });
      scheduleOnRN(setZoom, nextZoom);
    });

  return (
    <>
      <GestureDetector gesture={Gesture.Race(pinchGesture, tapGesture)}>
        <View
          accessible
          role="img"
          aria-label={t('camera.preview')}
          accessibilityActions={[{ name: 'focusOnLine', label: t('camera.focusOnLine') }]}
          onAccessibilityAction={() => focusAt(getMidpoint(getVisibleSegment(finishLine, viewport)))}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      <FinishLineEditor
        finishLine={finishLine}
        {...viewport}
        onChange={(line) => framing.setFinishLine(line, viewport)}
      />
      {focusPoint && (
        <View
          testID="focus-reticle"
          style={[
            styles.reticle,
            { left: focusPoint.x - RETICLE_SIZE / 2, top: focusPoint.y - RETICLE_SIZE / 2 },
          ]}
        >
          <Scan size={RETICLE_SIZE} strokeWidth={0.9} color={PALETTES.dark.accentFill} />
        </View>
      )}
    </>
  );
}

export function LockedLine({ finishLine, frameRect }: { finishLine: FinishLine; frameRect: Rect }) {
  const segment = useDerivedValue(() => getLineSegment(finishLine, frameRect));
  return <FinishLineOverlay segment={segment} widthPx={finishLine.widthPx} />;
}

const styles = StyleSheet.create({ reticle: { position: 'absolute', pointerEvents: 'none' } });

import { useEffect, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/logic/frameGeometry';
import { centerZoom, clampZoom, scaleZoom, type Zoom, type ZoomBounds } from '@/logic/zoom';

const WHOLE_FRAME_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
/** The scale after a double tap or the zoom button. */
const ZOOM_IN_SCALE = 2.5;
const ZOOM_TIMING = { duration: 180 };
const MAX_DOUBLE_TAP_DISTANCE = 48;

interface PictureZoom {
  zoom: SharedValue<Zoom>;
  gesture: ComposedGesture;
  /** The scale, rounded up to one decimal, so that it is 1 only while the whole frame is visible. */
  zoomFactor: number;
  /** Resets a zoomed picture, or else zooms in on `framePoint` (normalised 0..1). */
  toggleZoom(framePoint: Point): void;
}

/** Pinch, pan and double tap, all on the UI thread. A change of the view size or of `isEnabled` resets the zoom. */
export function usePictureZoom(bounds: ZoomBounds, isEnabled: boolean): PictureZoom {
  const zoom = useSharedValue(WHOLE_FRAME_ZOOM);
  const [zoomFactor, setZoomFactor] = useState(1);
  const { width, height } = bounds.viewSize;

  useEffect(() => {
    zoom.set(WHOLE_FRAME_ZOOM);
  }, [zoom, width, height, isEnabled]);

  useAnimatedReaction(
    () => Math.ceil(zoom.get().scale * 10) / 10,
    (factor, previousFactor) => {
      if (factor !== previousFactor) scheduleOnRN(setZoomFactor, factor);
    },
  );

  const pinch = Gesture.Pinch()
    .enabled(isEnabled)
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, bounds));
    });
  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, bounds));
    });
  const doubleTap = Gesture.Tap()
    .enabled(isEnabled)
    .numberOfTaps(2)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onEnd(({ x, y }, isSuccessful) => {
      if (!isSuccessful) return;
      const isZoomed = zoom.get().scale !== 1;
      const targetZoom = isZoomed ? WHOLE_FRAME_ZOOM : scaleZoom(zoom.get(), ZOOM_IN_SCALE, { x, y }, bounds);
      zoom.set(withTiming({ ...targetZoom }, ZOOM_TIMING));
    });

  function toggleZoom(framePoint: Point): void {
    const targetZoom = zoomFactor === 1 ? centerZoom(ZOOM_IN_SCALE, framePoint, bounds) : WHOLE_FRAME_ZOOM;
    zoom.set(withTiming({ ...targetZoom }, ZOOM_TIMING));
  }

  return { zoom, gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), zoomFactor, toggleZoom };
}

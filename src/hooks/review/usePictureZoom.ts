import { useEffect, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/logic/frameGeometry';
import { centerZoom, clampZoom, scaleZoom, type Zoom, type ZoomBounds } from '@/logic/zoom';

/** What a double tap or the zoom button multiplies the scale by. */
const ZOOM_IN_FACTOR = 2.5;
const ZOOM_TIMING = { duration: 180 };
const MAX_DOUBLE_TAP_DISTANCE = 48;

interface PictureZoom {
  zoom: SharedValue<Zoom>;
  gesture: ComposedGesture;
  /** Relative to the initial scale, to one decimal. */
  zoomFactor: number;
  /** Resets a zoomed picture, or else zooms in on `framePoint` (normalised 0..1). */
  toggleZoom(framePoint: Point): void;
}

/** Pinch, pan and double tap, all on the UI thread. A new view size or `initialScale` resets the zoom. */
export function usePictureZoom(bounds: ZoomBounds, initialScale: number, isEnabled: boolean): PictureZoom {
  const initialZoom = { scale: initialScale, x: 0, y: 0 };
  const zoom = useSharedValue<Zoom>(initialZoom);
  const [zoomFactor, setZoomFactor] = useState(1);
  const { width, height } = bounds.viewSize;

  useEffect(() => {
    zoom.set({ scale: initialScale, x: 0, y: 0 });
  }, [zoom, initialScale, width, height, isEnabled]);

  useAnimatedReaction(
    () => Math.round((zoom.get().scale / initialScale) * 10) / 10,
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
      const isZoomed = zoom.get().scale !== initialScale;
      const targetZoom = isZoomed ? initialZoom : scaleZoom(zoom.get(), ZOOM_IN_FACTOR, { x, y }, bounds);
      zoom.set(withTiming({ ...targetZoom }, ZOOM_TIMING));
    });

  function toggleZoom(framePoint: Point): void {
    const targetZoom =
      zoomFactor === 1 ? centerZoom(initialScale * ZOOM_IN_FACTOR, framePoint, bounds) : initialZoom;
    zoom.set(withTiming({ ...targetZoom }, ZOOM_TIMING));
  }

  return { zoom, gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), zoomFactor, toggleZoom };
}

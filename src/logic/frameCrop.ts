import { fitFrameInView, type Rect, type Size } from './frameGeometry';

/** Lanes are stacked vertically in the picture, so a tighter crop could cut off the winner. */
const MIN_VISIBLE_HEIGHT_FRACTION = 0.75;

/**
 * Where the whole frame lies, centred, in a view that is wider than the video. The frame covers the view, unless
 * that would hide too much of its height, as it does with a portrait video. Its sides are never cropped.
 */
export function cropFrameToBanner(frameSize: Size, viewSize: Size): Rect {
  const maxSize = { width: viewSize.width, height: viewSize.height / MIN_VISIBLE_HEIGHT_FRACTION };
  const rect = fitFrameInView(frameSize, maxSize, 'contain');
  return { ...rect, y: (viewSize.height - rect.height) / 2 };
}

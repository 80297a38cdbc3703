import { clampNumber } from './clamp';
import type { Size } from './frameGeometry';

export interface ReviewLayout {
  /** The controls are beside the picture, not below it. */
  isSideBySide: boolean;
  /** Otherwise the header's buttons and the readout lie on the picture. */
  hasHeader: boolean;
  /** Otherwise one button cycles through the speeds. */
  hasSpeedRow: boolean;
  /** Smaller clock and transport buttons. */
  isCompact: boolean;
  laneColumnCount: number;
  controlsWidth: number;
}

// Heights in dp of everything but the picture, in the stacked layout.
const COMPACT_CONTROLS_HEIGHT = 390;
const REGULAR_CONTROLS_HEIGHT = 414;
const SPEED_ROW_HEIGHT = 58;
const LANE_ROW_HEIGHT = 60;

/** A picture that would be taller than this fraction of the screen may shrink to it before controls collapse. */
const MAX_PICTURE_FRACTION = 0.42;
/** A picture may shrink this much before controls collapse. */
const PICTURE_SHRINK_FACTOR = 0.9;
const MAX_LANES_PER_ROW = 4;
const MAX_STACKED_CONTROLS_WIDTH = 640;

const MIN_SIDE_BY_SIDE_HEADER_HEIGHT = 600;
/** The timeline, the frame scrubber and the vertical padding. */
const SIDE_BY_SIDE_SCRUBBERS_HEIGHT = 116;
const SIDE_BY_SIDE_GAPS_WIDTH = 28;
const MIN_SIDE_CONTROLS_WIDTH = 272;
const MIN_TALL_CONTROLS_WIDTH = 320;
const MAX_SIDE_CONTROLS_WIDTH = 372;

/** The controls take the width that the picture cannot use. */
function selectSideBySideLayout({ width, height }: Size, frameSize: Size, laneCount: number): ReviewLayout {
  const isTall = height >= MIN_SIDE_BY_SIDE_HEADER_HEIGHT;
  const pictureWidth = ((height - SIDE_BY_SIDE_SCRUBBERS_HEIGHT) * frameSize.width) / frameSize.height;
  const spareWidth = Math.ceil(width - SIDE_BY_SIDE_GAPS_WIDTH - pictureWidth);
  return {
    isSideBySide: true,
    hasHeader: isTall,
    hasSpeedRow: isTall,
    isCompact: !isTall,
    laneColumnCount: laneCount > MAX_LANES_PER_ROW ? 2 : 1,
    controlsWidth: clampNumber(
      spareWidth,
      isTall ? MIN_TALL_CONTROLS_WIDTH : MIN_SIDE_CONTROLS_WIDTH,
      MAX_SIDE_CONTROLS_WIDTH,
    ),
  };
}

/** When the picture needs the height, the speed row collapses first, then the lanes share one row. */
function selectStackedLayout({ width, height }: Size, frameSize: Size, laneCount: number): ReviewLayout {
  const fullWidthHeight = (width * frameSize.height) / frameSize.width;
  const pictureHeight = Math.min(fullWidthHeight * PICTURE_SHRINK_FACTOR, height * MAX_PICTURE_FRACTION);
  const laneRowCount = Math.ceil(laneCount / MAX_LANES_PER_ROW);
  const spareHeight = height - pictureHeight - REGULAR_CONTROLS_HEIGHT - (laneRowCount - 1) * LANE_ROW_HEIGHT;
  return {
    isSideBySide: false,
    hasHeader: true,
    hasSpeedRow: spareHeight >= SPEED_ROW_HEIGHT,
    isCompact: spareHeight < 0,
    laneColumnCount:
      spareHeight < COMPACT_CONTROLS_HEIGHT - REGULAR_CONTROLS_HEIGHT
        ? laneCount
        : Math.ceil(laneCount / laneRowCount),
    controlsWidth: Math.min(width, MAX_STACKED_CONTROLS_WIDTH),
  };
}

/** `safeSize` is the window without its safe-area insets. */
export function selectReviewLayout(safeSize: Size, frameSize: Size, laneCount: number): ReviewLayout {
  return safeSize.width > safeSize.height
    ? selectSideBySideLayout(safeSize, frameSize, laneCount)
    : selectStackedLayout(safeSize, frameSize, laneCount);
}

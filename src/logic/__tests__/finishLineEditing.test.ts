import fc from 'fast-check';

import { buildFinishLine } from '../../../test/builders';
import {
  dragLineHandle,
  getHandlePoints,
  isLineVisible,
  moveLine,
  rotateLine,
  type Viewport,
} from '../finishLineEditing';
import { fitFrameInView, type Size } from '../frameGeometry';

function buildViewport(frameSize: Size, viewSize = frameSize, fit: 'cover' | 'contain' = 'cover'): Viewport {
  return { frameRect: fitFrameInView(frameSize, viewSize, fit), viewSize };
}

const FULL_HD = buildViewport({ width: 1920, height: 1080 });
const PHONE = { width: 390, height: 844 };
const CROPPED_PORTRAIT = buildViewport({ width: 1080, height: 1920 }, PHONE);
const CROPPED_LANDSCAPE = buildViewport({ width: 1920, height: 1080 }, PHONE);
const LETTERBOXED = buildViewport({ width: 1920, height: 1080 }, PHONE, 'contain');

describe('moveLine', () => {
  it('normalises to the whole frame, including the part that the view crops', () => {
    const line = moveLine(buildFinishLine(), { x: -97.5, y: 0 }, CROPPED_PORTRAIT);

    expect(line.x1).toBeCloseTo(0.2946, 4);
    expect(line.x2).toBeCloseTo(0.2946, 4);
  });

  it('keeps the slope of a slanted line', () => {
    const line = moveLine(buildFinishLine({ x1: 0.45, x2: 0.55 }), { x: 300, y: 40 }, FULL_HD);

    expect((line.x2 - line.x1) / (line.y2 - line.y1)).toBeCloseTo(0.2, 9);
  });

  it('stops inside the edge of the view', () => {
    expect(moveLine(buildFinishLine(), { x: 5000, y: 0 }, FULL_HD).x1).toBeCloseTo(1912 / 1920, 9);
  });

  it('keeps the width', () => {
    expect(moveLine(buildFinishLine({ widthPx: 12 }), { x: 10, y: 0 }, FULL_HD).widthPx).toBe(12);
  });
});

describe('rotateLine', () => {
  it('turns in pixel space', () => {
    const line = rotateLine(buildFinishLine(), -Math.PI / 2, FULL_HD);

    expect(line).toEqual({
      x1: expect.closeTo(0.359375, 9),
      y1: expect.closeTo(0.5, 9),
      x2: expect.closeTo(0.640625, 9),
      y2: expect.closeTo(0.5, 9),
      widthPx: 4,
    });
  });
});

describe('dragLineHandle', () => {
  // The handles lie 216 px from the centre, so a drag by 216 px gives 45°.
  it.each([
    ['start', 216],
    ['end', -216],
  ] as const)('turns the line through the dragged %s handle', (handle, x) => {
    const line = dragLineHandle(buildFinishLine(), handle, { x, y: 0 }, FULL_HD);

    expect((line.x2 - line.x1) * 1920).toBeCloseTo(-(line.y2 - line.y1) * 1080, 6);
  });
});

describe('getHandlePoints', () => {
  it('positions the handles in the view when the stored points are cropped', () => {
    const horizontalLine = buildFinishLine({ x1: 0.1, y1: 0.5, x2: 0.9, y2: 0.5 });

    expect(getHandlePoints(horizontalLine, CROPPED_LANDSCAPE)).toEqual({
      start: { x: expect.closeTo(117, 6), y: expect.closeTo(422, 6) },
      end: { x: expect.closeTo(273, 6), y: expect.closeTo(422, 6) },
    });
  });

  it('keeps the handles apart on a small picture', () => {
    const { start, end } = getHandlePoints(buildFinishLine(), LETTERBOXED);

    expect(end.y - start.y).toBeCloseTo(96, 6);
  });
});

describe('isLineVisible', () => {
  it.each([
    ['a centred line', { x1: 0.5, x2: 0.5 }, true],
    ['a vertical line in the cropped part', { x1: 0.2, x2: 0.2 }, false],
    ['a slanted line in the cropped part', { x1: 0.15, x2: 0.2 }, false],
    ['a line whose extension enters the view', { x1: 0.2, x2: 0.35 }, true],
  ])('judges %s', (_description, points, expected) => {
    expect(isLineVisible(buildFinishLine(points), CROPPED_LANDSCAPE)).toBe(expected);
  });
});

it('keeps the line visible, with two distinct points within 0..1, through any sequence of drags', () => {
  const offset = fc.integer({ min: -2000, max: 2000 });
  const drag = fc.record({ target: fc.constantFrom('line', 'start', 'end'), x: offset, y: offset });
  const viewports = fc.constantFrom(FULL_HD, CROPPED_PORTRAIT, CROPPED_LANDSCAPE, LETTERBOXED);

  fc.assert(
    fc.property(viewports, fc.array(drag), (viewport, drags) => {
      const line = drags.reduce(
        (current, { target, ...translation }) =>
          target === 'line'
            ? moveLine(current, translation, viewport)
            : dragLineHandle(current, target, translation, viewport),
        buildFinishLine(),
      );

      expect(isLineVisible(line, viewport)).toBe(true);
      expect(Math.hypot(line.x2 - line.x1, line.y2 - line.y1)).toBeGreaterThan(0.005);
      expect([line.x1, line.y1, line.x2, line.y2].every((value) => value >= 0 && value <= 1)).toBe(true);
    }),
  );
});

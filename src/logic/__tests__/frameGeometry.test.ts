import { buildFinishLine } from '../../../test/builders';
import {
  convertFrameToViewPoint,
  convertViewToFramePoint,
  fitFrameInView,
  getLineSegment,
} from '../frameGeometry';

const PHONE = { width: 390, height: 844 };
const FRAME_RECT = { x: 0, y: 0, width: 200, height: 100 };

it('maps a point of a cropped preview to the video frame', () => {
  const frameRect = fitFrameInView({ width: 1080, height: 1920 }, PHONE, 'cover');

  expect(convertViewToFramePoint({ x: 97.5, y: 0 }, frameRect).x).toBeCloseTo(0.2946, 4);
});

it('maps a point of the video frame into a letterboxed player', () => {
  const frameRect = fitFrameInView({ width: 1920, height: 1080 }, PHONE, 'contain');

  expect(convertFrameToViewPoint({ x: 0.25, y: 0 }, frameRect)).toEqual({
    x: 97.5,
    y: expect.closeTo(312.31, 2),
  });
});

it.each([
  ['vertical', { x1: 0.25, y1: 0.25, x2: 0.25, y2: 0.75 }, [50, 0, 50, 100]],
  ['horizontal', { x1: 0.25, y1: 0.5, x2: 0.75, y2: 0.5 }, [0, 50, 200, 50]],
  ['steep', { x1: 0.5, y1: 0.25, x2: 0.25, y2: 0.75 }, [125, 0, 25, 100]],
  ['shallow', { x1: 0.25, y1: 0.25, x2: 0.75, y2: 0.5 }, [0, 12.5, 200, 62.5]],
  ['zero-length', { x1: 0.5, y1: 0.5, x2: 0.5, y2: 0.5 }, [100, 0, 100, 100]],
])('extends a %s line to the edges of the frame', (_description, points, expectedCoordinates) => {
  const { start, end } = getLineSegment(buildFinishLine(points), FRAME_RECT);

  expect([start.x, start.y, end.x, end.y]).toEqual(expectedCoordinates);
});

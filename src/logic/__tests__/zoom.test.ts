import { centerZoom, clampZoom, getZoomedFrameRect, scaleZoom } from '../zoom';

const bounds = { viewSize: { width: 400, height: 300 }, frameRect: { x: 0, y: 50, width: 400, height: 200 } };
const UNZOOMED = { scale: 1, x: 0, y: 0 };

it('keeps the part of the picture under the fingers in place', () => {
  const zoom = scaleZoom(UNZOOMED, 4, { x: 100, y: 100 }, bounds);

  expect(getZoomedFrameRect(zoom, bounds)).toEqual({ x: -300, y: -100, width: 1600, height: 800 });
});

it.each([
  [0.2, 1],
  [50, 10],
])('limits a pinch by %d to scale %i', (factor, expectedScale) => {
  expect(scaleZoom(UNZOOMED, factor, { x: 200, y: 150 }, bounds).scale).toBe(expectedScale);
});

it('stops a pan at the edges of the frame', () => {
  expect(clampZoom({ scale: 2, x: 999, y: -999 }, bounds)).toEqual({ scale: 2, x: 200, y: -50 });
});

it('centres the view on a point of the frame', () => {
  expect(centerZoom(4, { x: 0.25, y: 0.5 }, bounds)).toEqual({ scale: 4, x: 400, y: 0 });
});

import { cropFrameToBanner } from '../frameCrop';

const VIEW_SIZE = { width: 320, height: 150 };

it('covers the view with a landscape frame, cropped equally above and below', () => {
  expect(cropFrameToBanner({ width: 1280, height: 720 }, VIEW_SIZE)).toEqual({
    x: 0,
    y: -15,
    width: 320,
    height: 180,
  });
});

it('keeps three quarters of the height of a portrait frame', () => {
  expect(cropFrameToBanner({ width: 900, height: 1600 }, VIEW_SIZE)).toEqual({
    x: 103.75,
    y: -25,
    width: 112.5,
    height: 200,
  });
});

import type { Locator } from '@playwright/test';

const BARCODE_CELL_COUNT = 16;

/** Reads the frame index from the barcode of a test clip, in a `<video>` or an `<img>`. See dev/clips/README.md. */
export function readBarcode(picture: Locator): Promise<number> {
  return picture.evaluate(async (element: HTMLVideoElement | HTMLImageElement, cellCount) => {
    if (element instanceof HTMLImageElement) await element.decode();
    const cellSizePx = 10;
    const context = new OffscreenCanvas(80 * cellSizePx, 45 * cellSizePx).getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    context.drawImage(element, 0, 0, context.canvas.width, context.canvas.height);

    let frameIndex = 0;
    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
      const [red = 0] = context.getImageData((cellIndex + 0.5) * cellSizePx, cellSizePx / 2, 1, 1).data;
      frameIndex = frameIndex * 2 + (red > 127 ? 1 : 0);
    }
    return frameIndex;
  }, BARCODE_CELL_COUNT);
}

import { screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { LANE_STATUSES, PRECISIONS } from '@/logic/constants';

import { buildFramePosition } from '../builders';
import { readResultCells } from '../raceReport';
import { readScreenRows, renderResults } from '../renderResults';

const RATES = [
  { fps: 30, timescale: 30_000, ticksPerFrame: 1001 },
  { fps: 60, timescale: 600, ticksPerFrame: 10 },
  { fps: 120, timescale: 600, ticksPerFrame: 5 },
  { fps: 240, timescale: 2400, ticksPerFrame: 10 },
];

/** The marks lie within a few frames of each other, so that ties are common. */
const laneArbitrary = fc.record({
  frameOffset: fc.option(fc.nat(6), { nil: undefined }),
  status: fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, fc.constantFrom(...LANE_STATUSES)),
});

const scenarioArbitrary = fc.record({
  rate: fc.constantFrom(...RATES),
  precision: fc.constantFrom(...PRECISIONS),
  startFrameIndex: fc.nat(300),
  elapsedFrameCount: fc.nat(20_000),
  lanes: fc.array(laneArbitrary, { minLength: 1, maxLength: 8, size: 'max' }),
});

function readTextRows(text: string): (string | undefined)[][] {
  const rowPattern = /^(\S+) · Lane (\d) · (.+?)(?: \((.+)\))?$/gm;
  return [...text.matchAll(rowPattern)].map(([, rank, lane, time, gap = '']) => [rank, lane, time, gap]);
}

it('gives the same ranks, times and gaps on the screen, in the PDF and in the text list', async () => {
  await fc.assert(
    fc.asyncProperty(
      scenarioArbitrary,
      async ({ rate, precision, startFrameIndex, elapsedFrameCount, lanes }) => {
        const race = {
          fps: rate.fps,
          timescale: rate.timescale,
          startFrameIndex,
          startTimeTicks: buildFramePosition(startFrameIndex, rate).timeTicks,
          athletes: lanes.map(({ status }, index) => ({ lane: index + 1, name: '', status })),
          laneMarks: lanes.flatMap(({ frameOffset }, index) =>
            frameOffset === undefined
              ? []
              : {
                  lane: index + 1,
                  ...buildFramePosition(startFrameIndex + elapsedFrameCount + frameOffset, rate),
                },
          ),
        };
        const { user, services } = await renderResults(race, { settings: { precision } });

        for (const testId of ['export-pdf', 'share-results', 'share-text'])
          await user.press(screen.getByTestId(testId));

        const screenRows = readScreenRows().map(([rank, lane, , time, gap = '']) => [rank, lane, time, gap]);
        const pdfCells = readResultCells(services.pdfPrinter.printedPdfs[0]?.html ?? '');
        screen.unmount();
        expect(screenRows).toHaveLength(lanes.filter(({ status }) => status !== 'empty').length);
        expect(pdfCells.map(([rank, lane, , , gap, time]) => [rank, lane, time, gap])).toEqual(screenRows);
        expect(readTextRows(services.shareSheet.sharedTexts[0] ?? '')).toEqual(screenRows);
      },
    ),
    { seed: 5, numRuns: 40 },
  );
});

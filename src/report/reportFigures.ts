import { formatAthleteName } from '@/i18n/formatAthleteName';
import { getLineSegment } from '@/logic/frameGeometry';
import type { ResultRow } from '@/logic/results';
import type { FinishLine, LaneMark, RecordedRace } from '@/logic/types';
import { FINISH_LINE_COLORS } from '@/theme/colors';

import { type Markup, buildMarkup } from './markup';
import type { RaceReport } from './raceReport';

/** JPEG data URIs by frame index. A frame that could not be decoded has no entry. */
export type FrameImagesByIndex = ReadonlyMap<number, string>;

const PERCENT_RECT = { x: 0, y: 0, width: 100, height: 100 };
const EDGE_WIDTH_PX = 1;

function formatPercent(percent: number): string {
  return `${Number(percent.toFixed(3))}%`;
}

/** The ends are percentages and the widths are CSS pixels, so the line fits a picture of any printed size. */
function buildFinishLine(finishLine: FinishLine): Markup {
  const { start, end } = getLineSegment(finishLine, PERCENT_RECT);
  const [x1, y1, x2, y2] = [start.x, start.y, end.x, end.y].map(formatPercent);
  const strokes = [
    {
      name: 'edge',
      color: FINISH_LINE_COLORS.edge,
      widthPx: finishLine.widthPx + 2 * EDGE_WIDTH_PX,
      opacity: 0.5,
    },
    { name: 'band', color: FINISH_LINE_COLORS.band, widthPx: finishLine.widthPx, opacity: 1 },
    { name: 'center', color: FINISH_LINE_COLORS.center, widthPx: 0.5, opacity: 1 },
  ];
  const lines = strokes.map(
    ({ name, color, widthPx, opacity }) =>
      buildMarkup`<line class="${name}" x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}" stroke="${color}" stroke-width="${widthPx}" stroke-opacity="${opacity}" stroke-linecap="square"/>`,
  );
  return buildMarkup`<svg aria-hidden="true">${lines}</svg>`;
}

function buildFigure(
  row: ResultRow & { mark: LaneMark },
  { race, t }: RaceReport,
  imageUri: string | undefined,
  columnCount: number,
): Markup {
  const laneText = t('common.lane', { lane: row.lane });
  const frameText = t('common.frame', { frameIndex: row.mark.frameIndex });
  const picture = imageUri
    ? buildMarkup`<img src="${imageUri}" alt="${laneText}, ${frameText}">${buildFinishLine(race.finishLine)}`
    : buildMarkup`<p class="placeholder muted">${t('report.frameImageUnavailable')}</p>`;
  const detail = row.name ? `${laneText} · ${frameText}` : frameText;
  return buildMarkup`
<figure style="width: ${formatPercent(100 / columnCount)}">
  <div class="picture" style="padding-top: ${formatPercent((100 * race.videoHeightPx) / race.videoWidthPx)}">${picture}</div>
  <figcaption>
    <b>${row.rankText}</b>
    <span class="athlete"><bdi>${formatAthleteName(row, t)}</bdi>&ensp;<span class="muted">${detail}</span></span>
    <b>${row.timeText}</b>
  </figcaption>
</figure>`;
}

/** A few figures are printed larger, but a portrait one is never wider than half of the page. */
function getColumnCount({ videoWidthPx, videoHeightPx }: RecordedRace, figureCount: number): number {
  if (videoHeightPx >= videoWidthPx) return figureCount <= 2 ? 2 : 3;
  return figureCount === 1 ? 1 : 2;
}

/** One captioned figure for each row that has a mark, in table order, grouped into the rows of a grid. */
export function buildFigureRows(
  rows: readonly ResultRow[],
  report: RaceReport,
  images: FrameImagesByIndex,
): Markup[] {
  const markedRows = rows.flatMap((row) => (row.mark ? { ...row, mark: row.mark } : []));
  const columnCount = getColumnCount(report.race, markedRows.length);

  const figures = markedRows.map((row) =>
    buildFigure(row, report, images.get(row.mark.frameIndex), columnCount),
  );
  return Array.from({ length: Math.ceil(figures.length / columnCount) }, (_, rowIndex) => {
    const rowFigures = figures.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
    return buildMarkup`<div class="figures columns-${columnCount}">${rowFigures}</div>`;
  });
}

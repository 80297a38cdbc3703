import { formatDate } from '@/i18n/dates';
import { formatAthleteName } from '@/i18n/formatAthleteName';
import { findCloseTies } from '@/logic/closeTies';
import { formatMilliseconds, formatRaceTime, getElapsedTime } from '@/logic/raceTime';
import { computeResults, type ResultRow } from '@/logic/results';
import type { PageFormat } from '@/services/pdfPrinter';
import { getLaneColor, getPodiumTint } from '@/theme/colors';
import { LOGO_SVG } from '@/theme/logo';

import { type Markup, buildMarkup } from './markup';
import { describeCloseTie, listReportFacts, type RaceReport } from './raceReport';
import { buildFigureRows, type FrameImagesByIndex } from './reportFigures';
import { buildReportStyles } from './reportStyles';

/** A longer event name takes the smaller size. */
const MAX_LARGE_TITLE_LENGTH = 32;

function buildHeader(report: RaceReport): Markup {
  const { project, race, language } = report;
  const venue = project.venue ? buildMarkup` · <bdi>${project.venue}</bdi>` : undefined;
  const facts = listReportFacts(report).map(
    ({ name, label, value }) =>
      buildMarkup`<span class="fact ${name}"><span class="muted">${label}</span> <b>${value}</b></span> `,
  );
  return buildMarkup`
<header>
  <div class="titles">
    <p class="project"><bdi>${project.name}</bdi></p>
    <h1 class="${race.eventName.length > MAX_LARGE_TITLE_LENGTH ? 'long' : ''}"><bdi>${race.eventName}</bdi></h1>
    <p class="muted">${formatDate(project.date, language, 'long')}${venue}</p>
  </div>
  <div class="logo">${{ html: LOGO_SVG }}</div>
</header>
<p class="facts ${race.status}">${facts}</p>`;
}

function buildResultRow(row: ResultRow, { t }: RaceReport): Markup {
  return buildMarkup`
<tr style="background: ${getPodiumTint(row.rank) ?? 'none'}">
  <td class="rank">${row.rankText}</td>
  <td><span class="lane-chip" style="background: ${getLaneColor(row.lane)}">${row.lane}</span></td>
  <td class="name"><bdi>${formatAthleteName(row, t)}</bdi></td>
  <td class="detail">${row.mark?.frameIndex}</td>
  <td class="detail">${row.gapText}</td>
  <td class="time">${row.timeText}</td>
</tr>`;
}

function buildResultsTable(rows: readonly ResultRow[], report: RaceReport): Markup {
  const { t } = report;
  return buildMarkup`
<table class="results">
  <thead><tr>
    <th>${t('results.table.rank')}</th>
    <th>${t('results.table.lane')}</th>
    <th class="name">${t('results.table.athlete')}</th>
    <th class="detail">${t('report.frame')}</th>
    <th class="detail">${t('report.gap')}</th>
    <th class="time">${t('results.table.time')}</th>
  </tr></thead>
  <tbody>${rows.map((row) => buildResultRow(row, report))}</tbody>
</table>`;
}

/** Explains the close ties, and the abbreviations that the table uses. */
function buildNotes(rows: readonly ResultRow[], { t }: RaceReport): Markup[] {
  const outcomes = new Set(rows.flatMap(({ outcome }) => (outcome === 'finished' ? [] : outcome)));
  const legend = [...outcomes].map((outcome) => t(`report.outcome.${outcome}`)).join(' · ');
  const notes = [...findCloseTies(rows).map((tie) => describeCloseTie(tie, t)), legend];
  return notes.filter(Boolean).map((note) => buildMarkup`<p class="notes muted">${note}</p>`);
}

function buildBookmarks({ race, precision, t }: RaceReport): Markup | undefined {
  if (race.bookmarks.length === 0) return undefined;
  const rows = [...race.bookmarks]
    .sort((first, second) => first.frameIndex - second.frameIndex)
    .map(
      ({ label, frameIndex, timeTicks }) => buildMarkup`
<tr>
  <td class="name"><bdi>${label || t('report.unnamedBookmark')}</bdi></td>
  <td class="detail">${t('common.frame', { frameIndex })}</td>
  <td class="time">${formatRaceTime(getElapsedTime(race, timeTicks), precision)}</td>
</tr>`,
    );
  return buildMarkup`<h2>${t('report.bookmarks')}</h2><table class="bookmarks"><tbody>${rows}</tbody></table>`;
}

function buildFooter({ project, race, t }: RaceReport): Markup {
  const frameDurationMs = formatMilliseconds(1, race.fps);
  return buildMarkup`
<footer class="muted">
  <p><bdi>${race.eventName}</bdi> · <bdi>${project.name}</bdi></p>
  <p>${t('report.footer', { frameDurationMs })}</p>
</footer>`;
}

/** The heading shares a block with the first row and the footer with the last, so neither is alone on a page. */
function buildFigureSection(figureRows: readonly Markup[], report: RaceReport): Markup[] {
  const footer = buildFooter(report);
  if (figureRows.length === 0) return [footer];
  const heading = buildMarkup`<h2>${report.t('report.frameImages')}</h2>`;
  return figureRows.map((figureRow, index) => {
    const isFirst = index === 0;
    const isLast = index === figureRows.length - 1;
    return buildMarkup`<div class="unbroken">${isFirst ? heading : undefined}${figureRow}${isLast ? footer : undefined}</div>`;
  });
}

/** A self-contained document: it loads no font, script or file. */
export function buildReportHtml(
  report: RaceReport,
  images: FrameImagesByIndex,
  pageFormat: PageFormat,
): string {
  const rows = computeResults(report.race, report.precision);
  return buildMarkup`<!DOCTYPE html>
<html lang="${report.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${report.race.eventName}</title>
<style>${buildReportStyles(pageFormat)}</style>
</head>
<body>
${buildHeader(report)}
${buildResultsTable(rows, report)}
${buildNotes(rows, report)}
${buildBookmarks(report)}
${buildFigureSection(buildFigureRows(rows, report, images), report)}
</body>
</html>`.html;
}

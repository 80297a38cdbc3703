import { formatDate } from '@/i18n/dates';
import { isolateBidiText } from '@/i18n/isolateBidiText';
import { findCloseTies } from '@/logic/closeTies';
import { computeResults, type ResultRow } from '@/logic/results';

import { describeCloseTie, listReportFacts, type RaceReport } from './raceReport';

const SEPARATOR = ' · ';

function formatRow({ rankText, lane, name, timeText, gapText }: ResultRow, { t }: RaceReport): string {
  const time = gapText ? `${timeText} (${gapText})` : timeText;
  return [rankText, t('common.lane', { lane }), isolateBidiText(name), time].filter(Boolean).join(SEPARATOR);
}

/** A list for a chat message. It relies on no column alignment, because such apps use proportional fonts. */
export function buildResultsText(report: RaceReport): string {
  const { project, race, precision, language, t } = report;
  const rows = computeResults(race, precision);
  const projectParts = [project.name, formatDate(project.date, language, 'long'), project.venue];
  const paragraphs = [
    [race.eventName, projectParts.flatMap((part) => (part ? isolateBidiText(part) : [])).join(SEPARATOR)],
    rows.map((row) => formatRow(row, report)),
    findCloseTies(rows).map((tie) => describeCloseTie(tie, t)),
    listReportFacts(report).map(({ label, value }) => `${label}: ${value}`),
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

import type { TFunction } from 'i18next';
import { unparse } from 'papaparse';

import { formatAthleteName } from '@/i18n/formatAthleteName';
import { type EventGroup, groupRacesByEvent } from '@/logic/eventGroups';
import { computeOverallRanking } from '@/logic/overallRanking';
import { convertTicksToHundredths, type ElapsedTime } from '@/logic/raceTime';
import { computeResults } from '@/logic/results';
import type { Precision, RaceRecord } from '@/logic/types';

interface CsvOptions {
  precision: Precision;
  /** The phone's BCP 47 locale, such as `de-AT`. It selects the separators that its spreadsheets expect. */
  localeTag: string;
  t: TFunction;
}

/** Without it, Excel reads the file in a legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const ANY_DELIMITER = /[,;\t]/;
/** Also matches after a delimiter, where a spreadsheet in another locale would start a new cell. */
const FORMULA_START = /(?<=^|[,;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g;

function escapeFormulas(cell: string): string {
  return cell.replace(FORMULA_START, "'");
}

function hasDecimalComma(localeTag: string): boolean {
  return new Intl.NumberFormat(localeTag).format(0.5).includes(',');
}

/** Plain seconds: a spreadsheet would round `1:05.05` as a clock time, and read a German `10.05` as a date. */
function formatSeconds({ ticks, timescale }: ElapsedTime, decimalSeparator: string): string {
  return (convertTicksToHundredths(ticks, timescale) / 100).toFixed(2).replace('.', decimalSeparator);
}

function buildHeaderRow({ precision, t }: CsvOptions): string[] {
  const frameColumns = precision === 'frame' ? (['frameTime'] as const) : [];
  const columns = [
    ...(['event', 'race', 'rank', 'lane', 'athlete', 'seconds'] as const),
    ...frameColumns,
    ...(['overallRank', 'fps', 'start', 'status'] as const),
  ];
  return columns.map((column) => t(`meet.csv.${column}`));
}

function buildGroupRows(
  group: EventGroup,
  decimalSeparator: string,
  { precision, t }: CsvOptions,
): string[][] {
  const overallRankByLane = new Map(
    computeOverallRanking(group.races, precision).rows.map(({ race, lane, rank }) => [
      `${race.id}:${lane}`,
      rank,
    ]),
  );
  const recordedRaces = group.races.filter((race) => race.status !== 'draft');
  return recordedRaces.flatMap((race) =>
    computeResults(race, precision).map((row) => {
      const isFinished = row.outcome === 'finished';
      const frameTimeCells = precision === 'frame' ? [isFinished ? row.timeText : ''] : [];
      return [
        group.name,
        race.eventName,
        isFinished ? String(row.rank) : row.rankText,
        String(row.lane),
        formatAthleteName(row, t),
        isFinished ? formatSeconds(row.elapsed, decimalSeparator) : '',
        ...frameTimeCells,
        String(overallRankByLane.get(`${race.id}:${row.lane}`) ?? ''),
        String(race.fps),
        t(`meet.csv.startMethod.${race.startMethod}`),
        t(`common.status.${race.status}`),
      ];
    }),
  );
}

/** One row for each lane of each recorded race, by event, heat and rank. */
export function buildProjectCsv(races: readonly RaceRecord[], options: CsvOptions): string {
  const [decimalSeparator, delimiter] = hasDecimalComma(options.localeTag) ? [',', ';'] : ['.', ','];
  const rows = groupRacesByEvent(races).flatMap((group) => buildGroupRows(group, decimalSeparator, options));
  const table = [buildHeaderRow(options), ...rows].map((cells) => cells.map(escapeFormulas));
  return `${BYTE_ORDER_MARK}${unparse(table, { delimiter, quotes: (cell: string) => ANY_DELIMITER.test(cell) })}\r\n`;
}

import { createI18n } from '@/i18n/createI18n';
import type { RecordedRace } from '@/logic/types';
import type { RaceReport } from '@/report/raceReport';

import { buildProject, buildRaceRecord } from './builders';

export function buildRaceReport(
  raceOverrides: Partial<RecordedRace>,
  { language = 'en', precision = 'hundredth', project = buildProject() }: Partial<RaceReport> = {},
): RaceReport {
  return { project, race: buildRaceRecord(raceOverrides), precision, language, t: createI18n(language).t };
}

/** The text of each cell of the report's results table, still HTML-escaped: rank, lane, name, frame, gap, time. */
export function readResultCells(reportHtml: string): string[][] {
  const tableBody = /<table class="results">.*?<tbody>(.*?)<\/tbody>/s.exec(reportHtml)?.[1] ?? '';
  return [...tableBody.matchAll(/<tr.*?<\/tr>/gs)].map(([row]) =>
    [...row.matchAll(/<td.*?<\/td>/gs)].map(([cell]) => cell.replace(/<[^>]*>/g, '')),
  );
}

export function readImageUris(reportHtml: string): (string | undefined)[] {
  return [...reportHtml.matchAll(/<figure.*?<\/figure>/gs)].map(
    ([figure]) => /<img src="(.*?)"/.exec(figure)?.[1],
  );
}

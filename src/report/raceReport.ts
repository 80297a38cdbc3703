import type { TFunction } from 'i18next';

import type { CloseTie } from '@/logic/closeTies';
import type { Language, Precision, Project, RecordedRace } from '@/logic/types';

import { createFileName } from './fileName';

/** What the PDF and the text list are built from. */
export interface RaceReport {
  project: Project;
  race: RecordedRace;
  precision: Precision;
  language: Language;
  t: TFunction;
}

export interface ReportFact {
  name: 'frameRate' | 'start' | 'precision' | 'status';
  label: string;
  value: string;
}

/** How the race was timed, and whether the results are still provisional. */
export function listReportFacts({ race, precision, t }: RaceReport): ReportFact[] {
  return [
    { name: 'frameRate', label: t('report.frameRate'), value: t('common.fps', { fps: race.fps }) },
    {
      name: 'start',
      label: t('report.start.label'),
      value: t(`report.start.${race.startMethod}`, { frameIndex: race.startFrameIndex }),
    },
    { name: 'precision', label: t('report.precision.label'), value: t(`report.precision.${precision}`) },
    { name: 'status', label: t('report.status.label'), value: t(`report.status.${race.status}`) },
  ];
}

export function describeCloseTie(
  { leadingLane, trailingLane, frameCount, timeText }: CloseTie,
  t: TFunction,
): string {
  return t('results.closeTie', { leadingLane, trailingLane, count: frameCount, time: timeText });
}

export function createReportFileName({ project, race }: RaceReport, extension: string): string {
  return createFileName([race.eventName, project.date, project.name], extension);
}

import { screen, within } from '@testing-library/react-native';

import type { RecordedRace, Settings } from '@/logic/types';

import { buildAthletes } from './athleteNames';
import { buildLaneMarks, buildRaceRecord } from './builders';
import { renderApp } from './renderApp';
import { createSeededServices, type TestServices } from './testServices';

interface ResultsOptions {
  settings?: Partial<Settings>;
  prepareServices?(services: TestServices): void;
}

/** Opens Results. By default, Amara in lane 3 wins in 10.00, Lena is 0.20 behind, and Maya is unmarked. */
export async function renderResults(
  raceOverrides: Partial<RecordedRace> = {},
  { settings, prepareServices }: ResultsOptions = {},
) {
  const race = buildRaceRecord({
    athletes: buildAthletes(['Maya', 'Lena', 'Amara']),
    laneMarks: buildLaneMarks({ 2: 612, 3: 600 }),
    ...raceOverrides,
  });
  const services = await createSeededServices({ races: [race], settings });
  prepareServices?.(services);
  return { services, ...(await renderApp(services, '/races/race-1/results')) };
}

/** The visible texts of each row, in order: rank, lane, name, time and, behind the winner, the gap. */
export function readScreenRows(): string[][] {
  return screen.queryAllByTestId(/^result-row-/).map((row) =>
    within(row)
      .getAllByText(/./)
      .map((text) => text.children.join('')),
  );
}

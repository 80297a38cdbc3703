import { screen } from '@testing-library/react-native';

import { buildLaneMarks, buildProject, buildRaceRecord } from '../builders';
import { renderApp } from '../renderApp';
import { createSeededServices, type TestServices } from '../testServices';

const RACE = buildRaceRecord({ laneCount: 1, laneMarks: buildLaneMarks({ 1: 603 }) });

async function exportCsv(services: TestServices): Promise<void> {
  const { user } = await renderApp(services, '/projects/project-1');
  await user.press(screen.getByTestId('open-project-menu'));
  await user.press(screen.getByTestId('export-csv'));
}

it('shares a file named after the project', async () => {
  const services = await createSeededServices({
    projects: [buildProject({ name: '4x100 A/B' })],
    races: [RACE],
  });

  await exportCsv(services);

  expect(services.shareSheet.sharedTextFiles).toMatchObject([
    { fileName: '4x100 A-B - Results - 2027-06-12.csv', mimeType: 'text/csv' },
  ]);
});

it("takes the separators from the phone's locale, not from the app's language", async () => {
  const services = await createSeededServices({ races: [RACE], settings: { language: 'en' } });
  services.system.locale = { languageCodes: ['de'], regionCode: 'AT' };

  await exportCsv(services);

  expect(services.shareSheet.sharedTextFiles[0]?.content).toContain(';Lane 1;"10,05";');
});

it('exports a race whose video is missing', async () => {
  const services = await createSeededServices({ races: [RACE] });
  services.videoFiles.files.clear();

  await exportCsv(services);

  expect(services.shareSheet.sharedTextFiles[0]?.content).toContain(',Lane 1,10.05,');
});

it('reports a failed share', async () => {
  const services = await createSeededServices({ races: [RACE] });
  services.shareSheet.shouldFail = true;

  await exportCsv(services);

  expect(await screen.findByText(/^The CSV could not be shared/)).toBeOnTheScreen();
});

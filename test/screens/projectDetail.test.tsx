import { screen, waitFor } from '@testing-library/react-native';

import type { RaceRecord } from '@/logic/types';

import { buildDraftRace, buildLaneMarks, buildRaceRecord } from '../builders';
import { readStoredRace, renderApp } from '../renderApp';
import { createSeededServices, type TestServices } from '../testServices';

const PROJECT_PATH = '/projects/project-1';

async function openProject(races: RaceRecord[], prepareServices?: (services: TestServices) => void) {
  const services = await createSeededServices({ races });
  prepareServices?.(services);
  return { ...(await renderApp(services, PROJECT_PATH)), services };
}

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

it('shows the not-found state for an unknown project', async () => {
  await renderApp(await createSeededServices({ races: [] }), '/projects/unknown');

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

it.each([
  ['Add race', '/projects/project-1/new-race'],
  ['Import start list', '/projects/project-1/import'],
])('offers %s when there are no races', async (label, expectedPath) => {
  const { user, getPathname } = await openProject([]);

  await user.press(getButton(label));

  expect(getPathname()).toBe(expectedPath);
});

describe('the race list', () => {
  it('groups races by event, in heat order', async () => {
    await openProject(
      ['100M heat 10', '200m', '100m Heat 2'].map((eventName, index) =>
        buildDraftRace({ id: `race-${index}`, eventName, createdAt: index }),
      ),
    );

    expect(
      screen.getAllByTestId(/^(race-row|open-ranking)$/).map((row) => row.props.accessibilityLabel),
    ).toEqual([
      'Overall ranking, 100M',
      '100m Heat 2, Draft, 8 lanes · 60 fps',
      '100M heat 10, Draft, 8 lanes · 60 fps',
      'Overall ranking, 200m',
      '200m, Draft, 8 lanes · 60 fps',
    ]);
  });

  it('shows the progress of a partly marked race', async () => {
    await openProject([buildRaceRecord({ laneMarks: buildLaneMarks({ 3: 600, 5: 612 }) })]);

    expect(getButton('100m Heat 1, Recorded, 2 of 8 lanes marked')).toBeOnTheScreen();
  });

  it('shows both winners of a tie with their time', async () => {
    const athletes = [
      { lane: 1, name: 'Noor Haddad' },
      { lane: 2, name: '' },
    ];
    await openProject([buildRaceRecord({ athletes, laneMarks: buildLaneMarks({ 1: 603, 2: 603 }) })]);

    expect(getButton('100m Heat 1, Recorded, won by Noor Haddad / Lane 2 in 10.05')).toBeOnTheScreen();
  });

  it.each([
    ['a draft in Race Setup', buildDraftRace(), '/races/race-1/setup'],
    ['a recorded race in Review', buildRaceRecord(), '/races/race-1/review'],
  ])('opens %s', async (_description, race, expectedPath) => {
    const { user, getPathname } = await openProject([race]);

    await user.press(getButton(/^100m Heat 1/));

    expect(getPathname()).toBe(expectedPath);
  });

  it.each([
    ['4x100 A/B & C? Heat 1', '4x100 A/B & C?', '4x100 a/b & c?'],
    ['50% pace #2 Heat 1', '50% pace #2', '50% pace #2'],
  ])('links the group of %s to its ranking', async (eventName, groupName, groupKey) => {
    const { user, getPathname, getSearchParams } = await openProject([buildDraftRace({ eventName })]);

    await user.press(getButton(`Overall ranking, ${groupName}`));

    expect(getPathname()).toBe('/projects/project-1/ranking');
    expect(getSearchParams()).toMatchObject({ group: groupKey });
  });

  it('renders only a window of 1,000 races', async () => {
    await openProject(Array.from({ length: 1000 }, (_, index) => buildDraftRace({ id: `race-${index}` })));

    expect(screen.getAllByTestId('race-row').length).toBeLessThan(50);
  });
});

describe('the totals', () => {
  const RACES = [buildDraftRace(), buildRaceRecord({ id: 'race-2' }), buildRaceRecord({ id: 'race-3' })];

  it('counts the races in each status', async () => {
    await openProject(RACES);

    expect(screen.getByLabelText('Draft: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Recorded: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reviewed: 0')).toBeOnTheScreen();
  });

  it('adds up the sizes of the videos', async () => {
    await openProject(RACES);

    expect(await screen.findByText('2 videos · 20 MB on this phone')).toBeOnTheScreen();
  });

  it('adds up more videos than one batch', async () => {
    await openProject(Array.from({ length: 120 }, (_, index) => buildRaceRecord({ id: `race-${index}` })));

    expect(await screen.findByText('120 videos · 1.2 GB on this phone')).toBeOnTheScreen();
  });

  it('counts no bytes for a missing video', async () => {
    await openProject(RACES, ({ videoFiles }) => videoFiles.files.delete('race-2.mp4'));

    expect(await screen.findByText(/10 MB on this phone/)).toBeOnTheScreen();
  });

  it('leaves out the size when a file cannot be read', async () => {
    await openProject(RACES, ({ videoFiles }) => {
      videoFiles.getSizeBytes = () => Promise.reject(new Error('Injected size failure'));
    });

    expect(await screen.findByText('2 videos')).toBeOnTheScreen();
  });
});

describe('the race menu', () => {
  it.each([
    ['Open race', '/races/race-1/review'],
    ['Edit details', '/races/race-1/setup'],
    ['Results', '/races/race-1/results'],
  ])('%s leads to %s', async (label, expectedPath) => {
    const { user, getPathname } = await openProject([buildRaceRecord()]);
    await user.press(getButton('Actions for 100m Heat 1'));

    await user.press(getButton(label));

    expect(getPathname()).toBe(expectedPath);
  });

  it('offers no results for a draft', async () => {
    const { user } = await openProject([buildDraftRace()]);

    await user.press(getButton('Actions for 100m Heat 1'));

    expect(screen.queryByRole('button', { name: 'Results' })).toBeNull();
  });

  it('keeps the race when its deletion is cancelled', async () => {
    const { user, services } = await openProject([buildRaceRecord()]);
    await user.press(getButton('Actions for 100m Heat 1'));
    await user.press(getButton('Delete race'));

    await user.press(getButton('Cancel'));

    expect(await readStoredRace(services)).toEqual(buildRaceRecord());
  });

  it('deletes the chosen race and its video', async () => {
    const { user, services } = await openProject([
      buildRaceRecord(),
      buildRaceRecord({ id: 'race-2', eventName: '100m Heat 2' }),
    ]);
    await user.press(getButton('Actions for 100m Heat 2'));
    await user.press(getButton('Delete race'));

    await user.press(getButton('Delete'));

    expect(await screen.findByText('1 video · 10 MB on this phone')).toBeOnTheScreen();
    expect([...services.videoFiles.files.keys()]).toEqual(['race-1.mp4']);
  });
});

describe('the project menu', () => {
  async function openProjectMenu(races: RaceRecord[]) {
    const app = await openProject(races);
    await app.user.press(getButton('More actions'));
    return app;
  }

  it('shows an edited name in the header', async () => {
    const { user } = await openProjectMenu([]);
    await user.press(getButton('Edit project'));
    await user.paste(screen.getByLabelText('Name'), 'Gala');

    await user.press(getButton('Save'));

    expect(await screen.findByRole('heading', { name: 'Gala' })).toBeOnTheScreen();
  });

  it('opens the start list import', async () => {
    const { user, getPathname } = await openProjectMenu([buildDraftRace()]);

    await user.press(getButton('Import start list'));

    expect(getPathname()).toBe('/projects/project-1/import');
  });

  it('shares the results as CSV', async () => {
    const { user, services } = await openProjectMenu([buildRaceRecord()]);

    await user.press(getButton('Export results as CSV'));

    await waitFor(() =>
      expect(services.shareSheet.sharedTextFiles).toMatchObject([{ mimeType: 'text/csv' }]),
    );
  });

  it('disables the CSV export while every race is a draft', async () => {
    await openProjectMenu([buildDraftRace()]);

    expect(getButton('Export results as CSV')).toBeDisabled();
  });

  it('returns to Projects after the project is deleted', async () => {
    const { user } = await openProjectMenu([buildRaceRecord()]);
    await user.press(getButton('Delete project'));

    await user.press(getButton('Delete'));

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });
});

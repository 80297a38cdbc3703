import { screen, waitFor } from '@testing-library/react-native';

import { buildDraftRace, buildProject, buildRaceRecord } from '../builders';
import { renderApp } from '../renderApp';
import { createSeededServices, createTestServices, type TestServices } from '../testServices';

const SWIM_PROJECT = buildProject({
  id: 'project-2',
  name: 'Swim Squad',
  venue: undefined,
  date: '2027-05-18',
});
const RACES = [
  buildDraftRace(),
  buildRaceRecord({ id: 'race-2' }),
  buildRaceRecord({ id: 'race-3', status: 'reviewed' }),
  buildRaceRecord({ id: 'race-4', projectId: 'project-2' }),
];

function createTwoProjectServices(): Promise<TestServices> {
  return createSeededServices({ projects: [SWIM_PROJECT, buildProject()], races: RACES });
}

async function openDeleteDialog(services: TestServices) {
  const { user } = await renderApp(services);
  await user.press(screen.getByRole('button', { name: 'Actions for Summer Sports Day' }));
  await user.press(screen.getByRole('button', { name: 'Delete project' }));
  return user;
}

it('lists each project with its date, venue and race counts, newest first', async () => {
  await renderApp(await createTwoProjectServices());

  const [firstRow, secondRow] = screen.getAllByTestId('project-row');
  expect(firstRow).toHaveAccessibleName(
    'Summer Sports Day, 12 Jun 2027, Riverside School field, 3 races, 1 reviewed',
  );
  expect(secondRow).toHaveAccessibleName('Swim Squad, 18 May 2027, 1 race, 0 reviewed');
});

it('opens Project Detail from a card', async () => {
  const { user, getPathname } = await renderApp(await createTwoProjectServices());

  await user.press(screen.getByRole('button', { name: /^Swim Squad/ }));

  expect(getPathname()).toBe('/projects/project-2');
});

it('opens Settings from the header', async () => {
  const { user, getPathname } = await renderApp(createTestServices());

  await user.press(screen.getByRole('button', { name: 'Settings' }));

  expect(getPathname()).toBe('/settings');
});

describe('deleting a project', () => {
  it.each([
    [RACES.slice(0, 3), 'This also deletes 3 races and 2 videos. It cannot be undone.'],
    [[buildRaceRecord()], 'This also deletes 1 race and 1 video. It cannot be undone.'],
    [[buildDraftRace()], 'This also deletes 1 race. It cannot be undone.'],
    [[], 'This project has no races. This cannot be undone.'],
  ])('states what is deleted with it (%#)', async (races, expectedMessage) => {
    await openDeleteDialog(await createSeededServices({ races }));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('writes nothing when it is cancelled', async () => {
    const services = await createTwoProjectServices();
    const user = await openDeleteDialog(services);

    await user.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(services.keyValueStore.writtenKeys).toEqual([]);
  });

  it('removes its videos and no others', async () => {
    const services = await createTwoProjectServices();
    const user = await openDeleteDialog(services);

    await user.press(screen.getByRole('button', { name: 'Delete' }));

    await waitFor(() => expect([...services.videoFiles.files.keys()]).toEqual(['race-4.mp4']));
  });

  it('returns to the empty state after the last project', async () => {
    const user = await openDeleteDialog(await createSeededServices({ races: [] }));

    await user.press(screen.getByRole('button', { name: 'Delete' }));

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  it('keeps the card and reports the failure when the write fails', async () => {
    const services = await createTwoProjectServices();
    services.keyValueStore.shouldFailWrite = () => true;
    const user = await openDeleteDialog(services);

    await user.press(screen.getByRole('button', { name: 'Delete' }));

    expect(await screen.findByText(/That change was not saved/)).toBeOnTheScreen();
    expect(screen.getByText('Summer Sports Day')).toBeOnTheScreen();
  });
});

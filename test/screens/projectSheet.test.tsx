import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Project } from '@/logic/types';
import { createRepository } from '@/storage/repository';

import { buildProject } from '../builders';
import { renderApp } from '../renderApp';
import { createSeededServices, createTestServices, type TestServices } from '../testServices';

async function readStoredProjects(services: TestServices): Promise<Project[]> {
  return (await createRepository(services.keyValueStore).listProjects()).records;
}

async function openNewProjectSheet() {
  const services = createTestServices();
  const app = await renderApp(services);
  await app.user.press(screen.getByRole('button', { name: 'Create project' }));
  return { ...app, services };
}

async function openEditSheet() {
  const services = await createSeededServices({ projects: [buildProject()] });
  const { user } = await renderApp(services);
  await user.press(screen.getByRole('button', { name: 'Actions for Summer Sports Day' }));
  await user.press(screen.getByRole('button', { name: 'Edit project' }));
  return { user, services };
}

const getButton = (name: string) => screen.getByRole('button', { name });

describe('saving', () => {
  it('stores the trimmed text with today as the date', async () => {
    const { user, services } = await openNewProjectSheet();
    await user.paste(screen.getByLabelText('Name'), ' Gala ');
    await user.paste(screen.getByLabelText('Venue'), ' Harbour Pool ');

    await user.press(getButton('Save'));

    expect(await readStoredProjects(services)).toMatchObject([
      { name: 'Gala', venue: 'Harbour Pool', date: '2027-06-12' },
    ]);
  });

  it('returns to the list, which shows the project', async () => {
    const { user, getPathname } = await openNewProjectSheet();
    await user.paste(screen.getByLabelText('Name'), 'Gala');

    await user.press(getButton('Save'));

    expect(await screen.findByRole('button', { name: 'Gala, 12 Jun 2027, 0 races' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(getPathname()).toBe('/');
  });

  it('stores one project after a double tap', async () => {
    const { user, services } = await openNewProjectSheet();
    await user.paste(screen.getByLabelText('Name'), 'Gala');

    await act(async () => {
      fireEvent.press(getButton('Save'));
      fireEvent.press(getButton('Save'));
    });

    expect(await readStoredProjects(services)).toHaveLength(1);
  });

  it('keeps the sheet and its text when the write fails', async () => {
    const { user, services } = await openNewProjectSheet();
    services.keyValueStore.shouldFailWrite = () => true;
    await user.paste(screen.getByLabelText('Name'), 'Gala');

    await user.press(getButton('Save'));

    expect(await screen.findByText(/That change was not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gala');
  });

  it('succeeds on a retry after a failed write', async () => {
    const { user, services } = await openNewProjectSheet();
    services.keyValueStore.shouldFailWrite = () => true;
    await user.paste(screen.getByLabelText('Name'), 'Gala');
    await user.press(getButton('Save'));
    services.keyValueStore.shouldFailWrite = () => false;

    await user.press(getButton('Save'));

    expect(await readStoredProjects(services)).toMatchObject([{ name: 'Gala' }]);
  });

  it('removes the write error once a retry succeeds', async () => {
    const { user, services } = await openNewProjectSheet();
    jest.spyOn(services.keyValueStore, 'setValue').mockRejectedValueOnce(new Error('Disk full'));
    await user.paste(screen.getByLabelText('Name'), 'Gala');
    await user.press(getButton('Save'));
    await screen.findByText(/That change was not saved/);

    await user.press(getButton('Save'));

    expect(screen.queryByText(/That change was not saved/)).toBeNull();
  });

  it('updates the edited project', async () => {
    const { user, services } = await openEditSheet();
    await user.paste(screen.getByLabelText('Name'), 'Autumn Sports Day');

    await user.press(getButton('Save'));

    expect(await readStoredProjects(services)).toMatchObject([
      { id: 'project-1', name: 'Autumn Sports Day', venue: 'Riverside School field' },
    ]);
  });

  it('removes a venue that was cleared', async () => {
    const { user, services } = await openEditSheet();
    await user.clear(screen.getByLabelText('Venue'));

    await user.press(getButton('Save'));

    expect((await readStoredProjects(services)).map(({ venue }) => venue)).toEqual([undefined]);
  });
});

describe('inline errors', () => {
  it('shows none before the first save', async () => {
    await openNewProjectSheet();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('removes the missing-name error once a name is typed', async () => {
    const { user } = await openNewProjectSheet();
    await user.press(getButton('Save'));
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');

    await user.paste(screen.getByLabelText('Name'), 'Gala');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['Name', 61, 'Use 60 characters or fewer.'],
    ['Venue', 81, 'Use 80 characters or fewer.'],
  ])('blocks a %s of %i characters', async (label, length, expectedMessage) => {
    const { user, services } = await openEditSheet();
    await user.paste(screen.getByLabelText(label), 'W'.repeat(length));

    await user.press(getButton('Save'));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(services.keyValueStore.writtenKeys).toEqual([]);
  });
});

describe('closing', () => {
  it('asks nothing when the form is unchanged', async () => {
    const { user } = await openEditSheet();

    await user.press(getButton('Close'));

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('keeps the typed text when the user keeps editing', async () => {
    const { user } = await openNewProjectSheet();
    await user.paste(screen.getByLabelText('Name'), 'Gala');
    await user.press(getButton('Close'));

    await user.press(getButton('Keep editing'));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gala');
  });

  it('opens empty again after the text is discarded', async () => {
    const { user } = await openNewProjectSheet();
    await user.paste(screen.getByLabelText('Name'), 'Gala');
    await user.press(getButton('Close'));
    await user.press(getButton('Discard'));

    await user.press(getButton('Create project'));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });
});

describe('the calendar', () => {
  it('sets the date to a day of another month', async () => {
    const { user } = await openNewProjectSheet();
    await user.press(getButton('Date, 12 June 2027'));
    await user.press(getButton('Next month'));

    await user.press(getButton('31 July 2027'));

    expect(getButton('Date, 31 July 2027')).toBeOnTheScreen();
  });

  it('returns to today', async () => {
    const { user } = await openNewProjectSheet();
    await user.press(getButton('Date, 12 June 2027'));
    await user.press(getButton('3 June 2027'));
    await user.press(getButton('Date, 3 June 2027'));

    await user.press(getButton('Today'));

    expect(getButton('Date, 12 June 2027')).toBeOnTheScreen();
  });

  it('names the month and the days in the chosen language', async () => {
    const { user } = await renderApp(await createSeededServices({ settings: { language: 'es' } }));
    await user.press(getButton('Crear proyecto'));

    await user.press(getButton('Fecha, 12 de junio de 2027'));

    expect(screen.getByText('junio 2027')).toBeOnTheScreen();
    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('12 de junio de 2027');
  });
});

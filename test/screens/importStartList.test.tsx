import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDraftRace, buildRaceRecord } from '../builders';
import { readStoredRace } from '../renderApp';
import { openImport } from '../renderImport';
import { buildStartListText, VALID_START_LIST_NAMES } from '../startLists';

const EMPTY_LANES = [1, 2].map((lane) => ({ lane, name: '', status: 'empty' }));
const EXPECTED_DRAFTS = [
  {
    status: 'draft',
    eventName: '100m Heat 1',
    laneCount: 5,
    athletes: [
      ...EMPTY_LANES,
      { lane: 3, name: 'Zoë Martín' },
      { lane: 4, name: "O'Neil, Sam" },
      { lane: 5, name: 'Jürgen Weiß' },
    ],
  },
  {
    status: 'draft',
    eventName: '100m Heat 2',
    laneCount: 2,
    athletes: [
      { lane: 1, name: 'Ana Souza' },
      { lane: 2, name: 'Li Wei' },
    ],
  },
];

it.each(VALID_START_LIST_NAMES)('creates the expected drafts from %s', async (fileName) => {
  const { chooseFile, pressButton, listStoredRaces } = await openImport();

  await chooseFile(fileName);
  await pressButton('Import 2 races');

  expect(await listStoredRaces()).toMatchObject(EXPECTED_DRAFTS);
});

it('returns to the project after importing pasted text', async () => {
  const { pasteText, pressButton, getPathname } = await openImport();

  await pasteText('200m Heat 1\t1\tAna');
  await pressButton('Import 1 race');

  expect(getPathname()).toBe('/projects/project-1');
  expect(screen.getByText('200m Heat 1')).toBeOnTheScreen();
});

it('writes nothing before the confirmation', async () => {
  const { chooseFile, services } = await openImport();

  await chooseFile('clean.csv');

  expect(screen.getByLabelText('Lane 3, Zoë Martín')).toBeOnTheScreen();
  expect(services.keyValueStore.writtenKeys).toEqual([]);
});

it('gives the new drafts the selected frame rate', async () => {
  const { chooseFile, user, pressButton, listStoredRaces } = await openImport();
  await chooseFile('clean.csv');

  await user.press(screen.getByRole('radio', { name: '30' }));
  await pressButton('Import 2 races');

  expect(await listStoredRaces()).toMatchObject([{ requestedFps: 30 }, { requestedFps: 30 }]);
});

it('imports once on a double tap', async () => {
  const { chooseFile, listStoredRaces } = await openImport();
  await chooseFile('clean.csv');
  const button = screen.getByRole('button', { name: 'Import 2 races' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await listStoredRaces()).toHaveLength(2);
});

describe('bad input', () => {
  it('shows an error for each bad row of row-errors.csv', async () => {
    const { chooseFile } = await openImport();

    await chooseFile('row-errors.csv');

    const [laneTaken, laneAboveRange, laneNotNumber] = screen.getAllByTestId('row-error');
    expect(laneTaken).toHaveTextContent(/^Row 3.*Lane 1 is already taken by row 2/);
    expect(laneAboveRange).toHaveTextContent(/^Row 4.*There is no lane 9/);
    expect(laneNotNumber).toHaveTextContent(/^Row 5.*“two” is not a number/);
  });

  it('names the cause and the fix for windows-1252.csv', async () => {
    const { chooseFile } = await openImport();

    await chooseFile('windows-1252.csv');

    expect(screen.getByRole('alert')).toHaveTextContent(/not UTF-8.*“CSV UTF-8”.*paste/);
  });

  it('refuses 5,001 rows and says why', async () => {
    const { pasteText } = await openImport();

    await pasteText(buildStartListText(5001));

    expect(screen.getByRole('alert')).toHaveTextContent(/more than 5,000 rows/);
  });

  it('reports a file that cannot be read, and deletes its copy', async () => {
    const { chooseFile, services } = await openImport();
    services.filePicker.shouldFailRead = true;

    await chooseFile('clean.csv');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be opened/);
    expect(services.filePicker.copyCount).toBe(0);
  });

  it('shows no error when the picker is cancelled', async () => {
    const { pressButton } = await openImport();

    await pressButton('Choose a file');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a second import', () => {
  const draft = buildDraftRace({ requestedFps: 240, athletes: [{ lane: 1, name: 'Anna' }] });

  it('offers nothing to import when the list is unchanged', async () => {
    const { pasteText } = await openImport([draft]);

    await pasteText('100m Heat 1\t1\tAnna');

    expect(screen.getByText('Already in this project, with the same names.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
  });

  it('shows the name that a correction replaces', async () => {
    const { pasteText } = await openImport([draft]);

    await pasteText('100m Heat 1\t1\tAna');

    expect(screen.getByLabelText('Lane 1, Ana, Was: Anna')).toBeOnTheScreen();
  });

  it('corrects the existing draft and keeps its frame rate', async () => {
    const { pasteText, pressButton, listStoredRaces } = await openImport([draft]);

    await pasteText('100m Heat 1\t1\tAna');
    await pressButton('Import 1 race');

    expect(await listStoredRaces()).toEqual([{ ...draft, athletes: [{ lane: 1, name: 'Ana' }] }]);
  });

  it('says that a recorded race is skipped, and leaves it unchanged', async () => {
    const { chooseFile, pressButton, services } = await openImport([buildRaceRecord()]);
    await chooseFile('clean.csv');
    expect(screen.getByText('Already recorded, so it stays as it is.')).toBeOnTheScreen();

    await pressButton('Import 1 race');

    expect(await readStoredRace(services)).toEqual(buildRaceRecord());
  });
});

describe('when the second write fails', () => {
  async function importPartly() {
    const page = await openImport();
    const { keyValueStore } = page.services;
    keyValueStore.shouldFailWrite = () => keyValueStore.writtenKeys.length >= 1;
    await page.chooseFile('clean.csv');
    await page.pressButton('Import 2 races');
    return page;
  }

  it('says how many races were saved', async () => {
    await importPartly();

    expect(screen.getByText(/^Races saved: 1 of 2\./)).toBeOnTheScreen();
  });

  it('imports only the rest on the next attempt', async () => {
    const { services, pressButton, listStoredRaces } = await importPartly();
    services.keyValueStore.shouldFailWrite = () => false;

    await pressButton('Import 1 race');

    expect(await listStoredRaces()).toMatchObject(EXPECTED_DRAFTS);
  });
});

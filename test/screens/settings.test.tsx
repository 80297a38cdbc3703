import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Settings } from '@/logic/types';
import { createRepository } from '@/storage/repository';

import { renderApp } from '../renderApp';
import { createSeededServices, createTestServices } from '../testServices';

async function openSettings(settings?: Partial<Settings>) {
  const services = await createSeededServices({ settings });
  const { user } = await renderApp(services, '/settings');
  return { user, services, readStoredSettings: () => createRepository(services.keyValueStore).getSettings() };
}

async function moveWidthSlider(widthPx: number): Promise<void> {
  await act(async () => fireEvent(screen.getByLabelText('Default width'), 'valueChange', widthPx));
}

it('shows the defaults on a fresh install', async () => {
  await openSettings();

  expect(screen.getByText('4 px')).toBeOnTheScreen();
  expect(screen.getByText('5 s')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '0.01 s' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('shows the version', async () => {
  await openSettings();

  expect(screen.getByText('Finishframe 1.2.3')).toBeOnTheScreen();
});

describe('the default line width', () => {
  it('is stored', async () => {
    const { readStoredSettings } = await openSettings();

    await moveWidthSlider(12);

    expect(await readStoredSettings()).toMatchObject({ defaultLineWidth: 12 });
  });

  it('sets the width of the sample line', async () => {
    await openSettings();

    await moveWidthSlider(12);

    expect(screen.getByTestId('finish-line', { includeHiddenElements: true })).toHaveStyle({ width: 12 });
  });

  it('returns to the stored value when the write fails', async () => {
    const { services } = await openSettings();
    services.keyValueStore.shouldFailWrite = () => true;

    await moveWidthSlider(12);

    expect(screen.getByText(/That change was not saved/)).toBeOnTheScreen();
    expect(screen.getByText('4 px')).toBeOnTheScreen();
  });
});

describe('the replay duration', () => {
  it('adds up taps made before the first write completes', async () => {
    const { readStoredSettings } = await openSettings();

    fireEvent.press(screen.getByRole('button', { name: 'Increase Replay duration' }));
    fireEvent.press(screen.getByRole('button', { name: 'Increase Replay duration' }));
    await act(async () => undefined);

    expect(await readStoredSettings()).toMatchObject({ replaySeconds: 7 });
  });

  it.each([
    [2, 'Decrease Replay duration'],
    [15, 'Increase Replay duration'],
  ])('stops at %i s', async (replaySeconds, label) => {
    await openSettings({ replaySeconds });

    expect(screen.getByRole('button', { name: label })).toBeDisabled();
  });
});

it.each([
  ['One frame', { precision: 'frame' }],
  ['Light', { appearance: 'light' }],
  ['System', { appearance: 'system' }],
])('stores the choice %s', async (label, expectedSettings) => {
  const { user, readStoredSettings } = await openSettings();

  await user.press(screen.getByRole('radio', { name: label }));

  expect(await readStoredSettings()).toMatchObject(expectedSettings);
});

describe('the language', () => {
  it('is checked in the list', async () => {
    const { user } = await openSettings({ language: 'de' });

    await user.press(screen.getByRole('button', { name: 'Sprache, Deutsch' }));

    expect(screen.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
  });

  it('applies to toasts at once', async () => {
    const { user, services } = await openSettings();
    await user.press(screen.getByRole('button', { name: 'Language, English' }));
    await user.press(screen.getByRole('radio', { name: 'Español' }));
    services.keyValueStore.shouldFailWrite = () => true;

    await user.press(await screen.findByRole('radio', { name: 'Un fotograma' }));

    expect(await screen.findByText(/El cambio no se ha guardado/)).toBeOnTheScreen();
  });

  it.each([
    [['de'], 'Einstellungen'],
    [['ca', 'es', 'en'], 'Ajustes'],
    [['ja'], 'Settings'],
  ])('follows the phone languages %j on the first launch', async (languageCodes, expectedTitle) => {
    const services = createTestServices();
    services.system.locale.languageCodes = languageCodes;

    await renderApp(services, '/settings');

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

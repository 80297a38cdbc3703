import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { openImport } from '../renderImport';

describe('pasted text', () => {
  it('is still there after Back from the preview', async () => {
    const { pasteText, pressButton } = await openImport();
    await pasteText('100m\t9\tAna');

    await pressButton('Back');

    expect(screen.getByDisplayValue('100m\t9\tAna')).toBeOnTheScreen();
  });

  it('is not discarded without a question', async () => {
    const { pasteText, pressButton } = await openImport();
    await pasteText('Ana');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the system Back action', () => {
  async function openPreviewFromProject() {
    const page = await openImport();
    await act(async () => router.replace('/projects/project-1'));
    await act(async () => router.push('/projects/project-1/import'));
    await page.chooseFile('clean.csv');
    return page;
  }

  it('returns from the preview to the form', async () => {
    await openPreviewFromProject();

    await act(async () => router.back());

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  it('leaves the screen the second time', async () => {
    const { getPathname } = await openPreviewFromProject();
    await act(async () => router.back());

    await act(async () => router.back());

    expect(getPathname()).toBe('/projects/project-1');
  });
});

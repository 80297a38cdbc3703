import type { Page } from '@playwright/test';

import { getByTestId } from './preview';

export const IMPORT_URL = '/projects/project-1/import';

export async function chooseStartListFile(page: Page, filePath: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getByTestId(page, 'choose-file').click(),
  ]);
  await fileChooser.setFiles(filePath);
}

export async function pasteStartList(page: Page, text: string): Promise<void> {
  await getByTestId(page, 'start-list-text').fill(text);
  await getByTestId(page, 'preview-start-list').click();
}

import type { Page } from '@playwright/test';

import { getByTestId } from './preview';

export const IMPORT_URL = '/projects/project-1/import';

/** `file` is a path, or the text of a CSV file. */
export async function chooseStartListFile(page: Page, file: string | { text: string }): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getByTestId(page, 'choose-file').click();
  await (
    await fileChooser
  ).setFiles(
    typeof file === 'string'
      ? file
      : { name: 'entries.csv', mimeType: 'text/csv', buffer: Buffer.from(file.text) },
  );
}

export async function pasteStartList(page: Page, text: string): Promise<void> {
  await getByTestId(page, 'start-list-text').fill(text);
  await getByTestId(page, 'preview-start-list').click();
}

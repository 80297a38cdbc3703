import { expect, type Locator, type Page } from '@playwright/test';

import { getVideoKey } from '../../dev/fakes/videoKeys';
import { createInMemoryKeyValueStore } from '../../test/fakes/inMemoryKeyValueStore';
import { type SeedData, writeSeedData } from '../../test/seedData';

export interface PreviewSeed extends SeedData {
  /** The clip behind every recorded race: a file name in dev/clips or a URL. Null leaves the videos missing. */
  clip?: string | null;
  /** Raw values by key, such as a corrupt record. */
  rawValues?: Record<string, string>;
}

/** Stores `seed` before the first navigation. Later edits survive a reload. */
export async function seedPreview(
  page: Page,
  { clip = 'finish-60fps.mp4', rawValues, ...data }: PreviewSeed,
): Promise<void> {
  const store = createInMemoryKeyValueStore();
  await writeSeedData(store, data);
  for (const race of data.races ?? []) {
    if (race.status !== 'draft' && clip !== null) store.values.set(getVideoKey(race.videoUri), clip);
  }
  await page.addInitScript(
    (values) => {
      if (window !== window.top) return;
      const entries = Object.entries(values);
      const seedKey = `seeded:${entries.map(([key]) => key).join()}`.slice(0, 200);
      if (sessionStorage.getItem(seedKey)) return;
      sessionStorage.setItem(seedKey, 'true');
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    { ...Object.fromEntries(store.values), ...rawValues },
  );
}

/** The screens below the top of the stack stay in the document, hidden. */
export function getByTestId(page: Page, testId: string): Locator {
  return page.getByTestId(testId).filter({ visible: true });
}

export function getByText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function getBox(
  locator: Locator,
): Promise<{ x: number; y: number; width: number; height: number }> {
  await expect(locator).toBeVisible();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`Locator ${locator} has no bounding box`);
  return box;
}

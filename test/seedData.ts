import { createDefaultSettings } from '@/logic/settings';
import type { Project, RaceRecord, Settings } from '@/logic/types';
import type { KeyValueStore } from '@/services/keyValueStore';
import { createRepository } from '@/storage/repository';

import { buildProject } from './builders';

export interface SeedData {
  /** Defaults to `[buildProject()]` when `races` is given. */
  projects?: Project[];
  races?: RaceRecord[];
  settings?: Partial<Settings>;
}

export async function writeSeedData(
  keyValueStore: KeyValueStore,
  { projects, races, settings }: SeedData,
): Promise<void> {
  const repository = createRepository(keyValueStore);
  for (const project of projects ?? (races ? [buildProject()] : [])) await repository.putProject(project);
  for (const race of races ?? []) await repository.putRace(race);
  if (settings) await repository.putSettings({ ...createDefaultSettings(['en']), ...settings });
}

import type { StoreApi } from 'zustand/vanilla';

import type { Project, RaceRecord } from '@/logic/types';

/** The stored projects and races, by id. It holds only what has been written successfully. */
export interface LibraryState {
  projects: ReadonlyMap<string, Project>;
  races: ReadonlyMap<string, RaceRecord>;
  /** Stored records that failed to parse, and races hidden because their project did. */
  unreadableCount: number;
}

export type LibraryApi = StoreApi<LibraryState>;

export function addRecords<Data extends { id: string }>(
  recordsById: ReadonlyMap<string, Data>,
  records: readonly Data[],
): Map<string, Data> {
  const nextRecordsById = new Map(recordsById);
  for (const record of records) nextRecordsById.set(record.id, record);
  return nextRecordsById;
}

export function removeRecords<Data extends { id: string }>(
  recordsById: ReadonlyMap<string, Data>,
  records: readonly Data[],
): Map<string, Data> {
  const nextRecordsById = new Map(recordsById);
  for (const record of records) nextRecordsById.delete(record.id);
  return nextRecordsById;
}

export function selectProjectRaces({ races }: Pick<LibraryState, 'races'>, projectId: string): RaceRecord[] {
  return [...races.values()].filter((race) => race.projectId === projectId);
}

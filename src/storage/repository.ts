import type { Project, RaceRecord, Settings } from '@/logic/types';
import type { KeyValueStore } from '@/services/keyValueStore';

import {
  SCHEMA_VERSION,
  storedProjectSchema,
  storedRaceSchema,
  type StoredSchema,
  storedSettingsSchema,
} from './schemas';

const SETTINGS_KEY = 'settings';
const PROJECT_KEY_PREFIX = 'project:';
const RACE_KEY_PREFIX = 'race:';

export interface Listing<Data> {
  records: Data[];
  /** Values that failed to parse. They stay in the store untouched. */
  unreadableCount: number;
}

/** Every method rejects when the key-value store fails. A getter resolves undefined for a missing or corrupt value. */
export interface Repository {
  listProjects(): Promise<Listing<Project>>;
  getProject(projectId: string): Promise<Project | undefined>;
  putProject(project: Project): Promise<void>;
  deleteProject(projectId: string): Promise<void>;
  listRaces(): Promise<Listing<RaceRecord>>;
  getRace(raceId: string): Promise<RaceRecord | undefined>;
  putRace(race: RaceRecord): Promise<void>;
  deleteRace(raceId: string): Promise<void>;
  getSettings(): Promise<Settings | undefined>;
  putSettings(settings: Settings): Promise<void>;
}

function parseStoredValue<Data>(value: string | null, schema: StoredSchema<Data>): Data | undefined {
  if (value === null) return undefined;
  try {
    return schema.parse(JSON.parse(value)).data;
  } catch {
    return undefined;
  }
}

export function createRepository(store: KeyValueStore): Repository {
  async function readRecords<Data>(keys: readonly string[], schema: StoredSchema<Data>): Promise<Data[]> {
    const entries = await store.getEntries(keys);
    return entries.flatMap(([, value]) => parseStoredValue(value, schema) ?? []);
  }

  async function getRecord<Data>(key: string, schema: StoredSchema<Data>): Promise<Data | undefined> {
    const [record] = await readRecords([key], schema);
    return record;
  }

  async function listRecords<Data>(keyPrefix: string, schema: StoredSchema<Data>): Promise<Listing<Data>> {
    const keys = (await store.listKeys()).filter((key) => key.startsWith(keyPrefix));
    const records = await readRecords(keys, schema);
    return { records, unreadableCount: keys.length - records.length };
  }

  /** Refuses a value that the next launch could not parse, so that it never replaces a readable one. */
  async function putRecord<Data>(key: string, data: Data, schema: StoredSchema<Data>): Promise<void> {
    const value = JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
    schema.parse(JSON.parse(value));
    await store.setValue(key, value);
  }

  return {
    listProjects: () => listRecords(PROJECT_KEY_PREFIX, storedProjectSchema),
    getProject: (projectId) => getRecord(PROJECT_KEY_PREFIX + projectId, storedProjectSchema),
    putProject: (project) => putRecord(PROJECT_KEY_PREFIX + project.id, project, storedProjectSchema),
    deleteProject: (projectId) => store.deleteValue(PROJECT_KEY_PREFIX + projectId),
    listRaces: () => listRecords(RACE_KEY_PREFIX, storedRaceSchema),
    getRace: (raceId) => getRecord(RACE_KEY_PREFIX + raceId, storedRaceSchema),
    putRace: (race) => putRecord(RACE_KEY_PREFIX + race.id, race, storedRaceSchema),
    deleteRace: (raceId) => store.deleteValue(RACE_KEY_PREFIX + raceId),
    getSettings: () => getRecord(SETTINGS_KEY, storedSettingsSchema),
    putSettings: (settings) => putRecord(SETTINGS_KEY, settings, storedSettingsSchema),
  };
}

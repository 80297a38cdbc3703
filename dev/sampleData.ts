import { getDurationMs, getFramePosition, measureFps } from '@/logic/frameTable';
import { createDraftRace } from '@/logic/race';
import type { FrameRate, Project, RaceRecord, RaceStatus } from '@/logic/types';
import type { KeyValueStore } from '@/services/keyValueStore';
import { createRepository } from '@/storage/repository';

import clipDescriptions from './clips/expected.json';
import type { FakeVideoFiles } from './fakes/fakeVideoFiles';

interface SampleRace {
  id: string;
  projectId: string;
  eventName: string;
  status: RaceStatus;
  fps: FrameRate;
  names: string[];
  /** Defaults to every lane. */
  markedLanes?: number[];
}

const CREATED_AT = Date.UTC(2027, 5, 12, 9);
const RACE_INTERVAL_MS = 120_000;

const PROJECTS: Project[] = [
  { id: 'sports-day', name: 'Summer Sports Day', venue: 'Riverside School field', date: '2027-06-12' },
  { id: 'swim-squad', name: 'Tuesday Swim Squad', venue: 'Harbour Pool', date: '2027-05-18' },
].map((project) => ({ ...project, createdAt: CREATED_AT, updatedAt: CREATED_AT }));

const HEAT_1 = [
  'Isla Novak',
  'Chloe Dubois',
  'Noor Haddad',
  'Freya Lund',
  'Mei Tanaka',
  'Ada Mensah',
  'Eva Rossi',
  'Lucía Vega',
];
const HEAT_2 = [
  'Maya Okafor',
  'Lena Fischer',
  'Amara Diallo',
  'Sofia Reyes',
  'Priya Nair',
  'Hana Sato',
  'Zoe Martin',
  'Ines Costa',
];
const HEAT_3 = ['Ruby Walsh', 'Yara Aziz', 'Nina Petrov', 'Tess Cole', 'Ana Souza', 'Kim Park'];
const BOYS = ['Omar Said', 'Leo Brandt', 'Tomas Berg', 'Kofi Boateng', 'Sam O’Neil', 'Li Wei'];
const SWIMMERS = ['Jonas Weber', 'Aiko Mori', 'Mateo Ruiz', 'Erin Doyle'];

const RACES: SampleRace[] = [
  {
    id: '100m-1',
    projectId: 'sports-day',
    eventName: '100m Heat 1',
    status: 'reviewed',
    fps: 240,
    names: HEAT_1,
  },
  {
    id: '100m-2',
    projectId: 'sports-day',
    eventName: '100m Heat 2',
    status: 'recorded',
    fps: 60,
    names: HEAT_2,
    markedLanes: [3, 4, 5, 6],
  },
  {
    id: '100m-3',
    projectId: 'sports-day',
    eventName: '100m Heat 3',
    status: 'draft',
    fps: 120,
    names: HEAT_3,
  },
  {
    id: '60m-1',
    projectId: 'sports-day',
    eventName: '60m Heat 1',
    status: 'reviewed',
    fps: 120,
    names: BOYS,
  },
  {
    id: '60m-2',
    projectId: 'sports-day',
    eventName: '60m Heat 2',
    status: 'draft',
    fps: 120,
    names: ['', '', '', '', '', ''],
  },
  {
    id: 'free-1',
    projectId: 'swim-squad',
    eventName: '15m Sprint Heat 1',
    status: 'reviewed',
    fps: 30,
    names: SWIMMERS,
  },
  {
    id: 'free-2',
    projectId: 'swim-squad',
    eventName: '15m Sprint Heat 2',
    status: 'recorded',
    fps: 60,
    names: SWIMMERS,
    markedLanes: [],
  },
];

async function createSampleRace(
  sample: SampleRace,
  createdAt: number,
  videoFiles: FakeVideoFiles,
): Promise<RaceRecord> {
  const { id, projectId, eventName, status, fps, names, markedLanes } = sample;
  const athletes = names.map((name, index) => ({ lane: index + 1, name }));
  const draft = createDraftRace({ id, projectId, createdAt }, { eventName, requestedFps: fps, athletes });
  if (status === 'draft') return draft;

  const clipName = `finish-${fps}fps.mp4` as const;
  const clip = clipDescriptions[clipName];
  const videoUri = `${id}.mp4`;
  videoFiles.addVideo(videoUri, clipName);
  const table = await videoFiles.readFrameTable(videoUri);
  const start = getFramePosition(table, clip.startFrameIndex);
  const laneMarks = clip.lanes
    .filter(({ lane }) => markedLanes?.includes(lane) ?? lane <= names.length)
    .map(({ lane, frameIndex }) => ({ lane, ...getFramePosition(table, frameIndex) }));
  const openedAt = createdAt + 30_000;

  return {
    ...draft,
    status,
    recordedAt: createdAt,
    videoUri,
    videoWidthPx: table.widthPx,
    videoHeightPx: table.heightPx,
    durationMs: getDurationMs(table),
    fps: measureFps(table),
    timescale: table.timescale,
    finishLine: { ...clip.finishLine, widthPx: 4 },
    startMethod: 'frame',
    startFrameIndex: start.frameIndex,
    startTimeTicks: start.timeTicks,
    startOffsetMs: start.timeMs,
    laneMarks,
    bookmarks: [{ id: `${id}-bookmark`, label: 'Halfway', ...getFramePosition(table, fps * 6) }],
    reviewSessions: [
      { id: `${id}-session`, openedAt, closedAt: openedAt + 70_000, marksChanged: laneMarks.length },
    ],
  };
}

/** Adds a sports day and a swim session, unless a project exists already. */
export async function seedSampleData(
  keyValueStore: KeyValueStore,
  videoFiles: FakeVideoFiles,
): Promise<void> {
  const repository = createRepository(keyValueStore);
  if ((await repository.listProjects()).records.length > 0) return;
  for (const [index, sample] of RACES.entries()) {
    await repository.putRace(
      await createSampleRace(sample, CREATED_AT + index * RACE_INTERVAL_MS, videoFiles),
    );
  }
  for (const project of PROJECTS) await repository.putProject(project);
}

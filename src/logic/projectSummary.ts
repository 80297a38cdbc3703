import type { Project, RaceRecord, RaceStatus } from './types';

export interface RaceCounts extends Record<RaceStatus, number> {
  total: number;
  videos: number;
}

export interface ProjectSummary {
  project: Project;
  raceCounts: RaceCounts;
}

/** The race's saved video, and a recording that has not been saved to it yet. */
export function listRecordingUris(race: RaceRecord): string[] {
  const savedUris = race.status === 'draft' ? [] : [race.videoUri];
  return race.pendingRecording ? [...savedUris, race.pendingRecording.videoUri] : savedUris;
}

export function countRaces(races: readonly RaceRecord[]): RaceCounts {
  const counts = { draft: 0, recorded: 0, reviewed: 0, total: races.length, videos: 0 };
  for (const race of races) {
    counts[race.status] += 1;
    counts.videos += listRecordingUris(race).length;
  }
  return counts;
}

/** `YYYY-MM-DD` strings sort in date order. */
function compareNewestFirst(first: Project, second: Project): number {
  if (first.date === second.date) return second.createdAt - first.createdAt;
  return first.date < second.date ? 1 : -1;
}

/** Newest first: by date, then by `createdAt`. */
export function summarizeProjects(
  projects: Iterable<Project>,
  races: Iterable<RaceRecord>,
): ProjectSummary[] {
  const sortedProjects = [...projects].sort(compareNewestFirst);
  const racesByProjectId = new Map<string, RaceRecord[]>(sortedProjects.map(({ id }) => [id, []]));
  for (const race of races) racesByProjectId.get(race.projectId)?.push(race);
  return sortedProjects.map((project) => ({
    project,
    raceCounts: countRaces(racesByProjectId.get(project.id) ?? []),
  }));
}

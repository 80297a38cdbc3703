import type { Project, RaceRecord, RaceStatus } from './types';

export interface RaceCounts extends Record<RaceStatus, number> {
  total: number;
}

export interface ProjectSummary {
  project: Project;
  raceCounts: RaceCounts;
}

export function countRaces(races: readonly RaceRecord[]): RaceCounts {
  const counts = { draft: 0, recorded: 0, reviewed: 0, total: races.length };
  for (const race of races) counts[race.status] += 1;
  return counts;
}

/** Every race that is not a draft has one video. */
export function countVideos({ recorded, reviewed }: RaceCounts): number {
  return recorded + reviewed;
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

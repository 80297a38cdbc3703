import type { Project, RaceRecord } from '@/logic/types';
import type { VideoFiles } from '@/services/videoFiles';

import type { Repository } from './repository';

export interface StoredRecords {
  projects: Project[];
  races: RaceRecord[];
}

function listVideoUris(race: RaceRecord): string[] {
  const videoUris = [...(race.obsoleteVideoUris ?? [])];
  if (race.status !== 'draft') videoUris.push(race.videoUri);
  if (race.pendingRecording) videoUris.push(race.pendingRecording.videoUri);
  return videoUris;
}

/** A race counts as deleted when it or its project has `deletedAt`. */
export function partitionByDeletion({ projects, races }: StoredRecords): {
  live: StoredRecords;
  deleted: StoredRecords;
} {
  const deletedProjects = projects.filter((project) => project.deletedAt !== undefined);
  const deletedProjectIds = new Set(deletedProjects.map((project) => project.id));
  const isRaceDeleted = (race: RaceRecord) =>
    race.deletedAt !== undefined || deletedProjectIds.has(race.projectId);
  return {
    live: {
      projects: projects.filter((project) => !deletedProjectIds.has(project.id)),
      races: races.filter((race) => !isRaceDeleted(race)),
    },
    deleted: { projects: deletedProjects, races: races.filter(isRaceDeleted) },
  };
}

/**
 * Removes records that are marked as deleted, and their videos. Each record outlives what it names (videos,
 * then races, then projects), so the next launch can repeat an interrupted purge.
 */
export async function purgeRecords(
  { projects, races }: StoredRecords,
  repository: Repository,
  videoFiles: VideoFiles,
): Promise<void> {
  for (const race of races) {
    for (const videoUri of listVideoUris(race)) await videoFiles.deleteVideo(videoUri);
    await repository.deleteRace(race.id);
  }
  for (const project of projects) await repository.deleteProject(project.id);
}

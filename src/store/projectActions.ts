import type { Project, ProjectDetails } from '@/logic/types';
import { purgeRecords } from '@/storage/deletion';

import { addRecords, type LibraryApi, removeRecords, selectProjectRaces } from './libraryState';
import { attemptWrite, includeUnsavedRecording, type StoreDependencies } from './storeDependencies';

/** Each action resolves undefined or false when its write fails; the failure has then been reported. */
export interface ProjectActions {
  createProject(details: ProjectDetails): Promise<Project | undefined>;
  updateProject(projectId: string, details: ProjectDetails): Promise<Project | undefined>;
  /** Also deletes the project's races and their videos. */
  deleteProject(projectId: string): Promise<boolean>;
}

export function createProjectActions(
  { getState, setState }: LibraryApi,
  dependencies: StoreDependencies,
): ProjectActions {
  const { services, repository, enqueueTask } = dependencies;

  async function saveProject(project: Project): Promise<Project | undefined> {
    if (!(await attemptWrite(repository.putProject(project), dependencies))) return undefined;
    setState({ projects: addRecords(getState().projects, [project]) });
    return project;
  }

  return {
    createProject: (details) =>
      enqueueTask(() => {
        const createdAt = services.getTimestampMs();
        return saveProject({ ...details, id: services.createId(), createdAt, updatedAt: createdAt });
      }),

    updateProject: (projectId, { name, venue, date }) =>
      enqueueTask(async () => {
        const project = getState().projects.get(projectId);
        return (
          project && saveProject({ ...project, name, venue, date, updatedAt: services.getTimestampMs() })
        );
      }),

    deleteProject: (projectId) =>
      enqueueTask(async () => {
        const state = getState();
        const project = state.projects.get(projectId);
        if (!project) return true;
        const tombstone = { ...project, deletedAt: services.getTimestampMs() };
        if (!(await attemptWrite(repository.putProject(tombstone), dependencies))) return false;

        const races = selectProjectRaces(state, projectId).map((race) =>
          includeUnsavedRecording(race, dependencies),
        );
        setState({
          projects: removeRecords(state.projects, [project]),
          races: removeRecords(state.races, races),
        });
        // The tombstone makes the next launch repeat a purge that fails here.
        await Promise.allSettled([
          purgeRecords({ projects: [project], races }, repository, services.videoFiles),
        ]);
        return true;
      }),
  };
}

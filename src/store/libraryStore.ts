import { createStore } from 'zustand/vanilla';

import { partitionByDeletion, purgeRecords } from '@/storage/deletion';

import { addRecords, type LibraryApi, type LibraryState } from './libraryState';
import { createProjectActions, type ProjectActions } from './projectActions';
import { createRaceActions, type RaceActions } from './raceActions';
import type { StoreDependencies } from './storeDependencies';

export interface LibraryStore extends Omit<LibraryApi, 'setState'>, ProjectActions, RaceActions {
  /** Reads every record, then finishes interrupted deletions. If a read fails, it rejects and writes nothing. */
  loadLibrary(): Promise<void>;
}

export function createLibraryStore(dependencies: StoreDependencies): LibraryStore {
  const { services, repository, enqueueTask } = dependencies;
  const store = createStore<LibraryState>(() => ({
    projects: new Map(),
    races: new Map(),
    unreadableCount: 0,
  }));

  async function readLibrary(): Promise<void> {
    const projectListing = await repository.listProjects();
    const raceListing = await repository.listRaces();
    const { live, deleted } = partitionByDeletion({
      projects: projectListing.records,
      races: raceListing.records,
    });

    const projects = addRecords(new Map(), live.projects);
    const races = live.races.filter((race) => projects.has(race.projectId));
    const orphanCount = live.races.length - races.length;
    store.setState({
      projects,
      races: addRecords(new Map(), races),
      unreadableCount: projectListing.unreadableCount + raceListing.unreadableCount + orphanCount,
    });
    // The tombstones make the next launch repeat a purge that fails here.
    await Promise.allSettled([purgeRecords(deleted, repository, services.videoFiles)]);
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    loadLibrary: () => enqueueTask(readLibrary),
    ...createProjectActions(store, dependencies),
    ...createRaceActions(store, dependencies),
  };
}

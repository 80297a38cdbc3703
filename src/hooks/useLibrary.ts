import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Project, RaceRecord } from '@/logic/types';
import { type LibraryState, selectProjectRaces } from '@/store/libraryState';

import { useAppStores } from './useAppStores';

/** `selectValue` must return a stored reference or a primitive, not a new object. */
function useLibrary<Value>(selectValue: (state: LibraryState) => Value): Value {
  return useStore(useAppStores().library, selectValue);
}

export function useProject(projectId: string | undefined): Project | undefined {
  return useLibrary(({ projects }) => (projectId === undefined ? undefined : projects.get(projectId)));
}

export function useRace(raceId: string): RaceRecord | undefined {
  return useLibrary(({ races }) => races.get(raceId));
}

/** In no particular order. */
export function useProjectRaces(projectId: string): RaceRecord[] {
  return useLibrary(useShallow((state: LibraryState) => selectProjectRaces(state, projectId)));
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { LibraryState } from '@/store/libraryState';

import { useAppStores } from './useAppStores';

/**
 * Follows the library only while the screen is focused. A list lower in the stack stays mounted, and would
 * otherwise regroup all its races for every mark made in Review.
 */
export function useFocusedLibrary(): LibraryState {
  const { library } = useAppStores();
  const [libraryState, setLibraryState] = useState(library.getState);
  useFocusEffect(
    useCallback(() => {
      setLibraryState(library.getState());
      return library.subscribe((state) => setLibraryState(state));
    }, [library]),
  );
  return libraryState;
}

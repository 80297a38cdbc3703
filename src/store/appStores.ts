import type { PendingRecording } from '@/logic/types';
import type { Services } from '@/services/services';
import { createRepository } from '@/storage/repository';
import { createSerialQueue } from '@/storage/serialQueue';

import { createFrameTableCache, type LoadFrameTable } from './frameTableCache';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import type { StoreDependencies } from './storeDependencies';

/** State that lives as long as the app does. Camera and Review create their own stores. */
export interface AppStores {
  library: LibraryStore;
  settings: SettingsStore;
  loadFrameTable: LoadFrameTable;
  /** By race id: recordings whose save failed while not even `pendingRecording` could be written. */
  unsavedRecordings: Map<string, PendingRecording>;
}

export function createAppStores(
  services: StoreDependencies['services'] & Pick<Services, 'keyValueStore'>,
  onWriteFailure: StoreDependencies['onWriteFailure'],
): AppStores {
  const unsavedRecordings = new Map<string, PendingRecording>();
  const dependencies = {
    unsavedRecordings,
    services,
    repository: createRepository(services.keyValueStore),
    enqueueTask: createSerialQueue(),
    onWriteFailure,
  };
  return {
    library: createLibraryStore(dependencies),
    settings: createSettingsStore(dependencies),
    loadFrameTable: createFrameTableCache(services.videoFiles),
    unsavedRecordings,
  };
}

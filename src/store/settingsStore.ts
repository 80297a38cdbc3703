import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDefaultSettings } from '@/logic/settings';
import type { Settings } from '@/logic/types';

import { attemptWrite, type StoreDependencies } from './storeDependencies';

export interface SettingsStore extends Pick<
  StoreApi<Settings>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Rejects when the read fails. */
  loadSettings(): Promise<void>;
  /** Resolves false when the write fails; the failure has then been reported. */
  updateSettings(changes: Partial<Settings>): Promise<boolean>;
}

export function createSettingsStore(dependencies: StoreDependencies): SettingsStore {
  const { services, repository, enqueueTask } = dependencies;
  const { setState, ...store } = createStore(() =>
    createDefaultSettings(services.system.getLocale().languageCodes),
  );

  return {
    ...store,
    loadSettings: () =>
      enqueueTask(async () => {
        const settings = await repository.getSettings();
        if (settings) setState(settings);
      }),
    updateSettings: (changes) =>
      enqueueTask(async () => {
        const settings = { ...store.getState(), ...changes };
        const isSaved = await attemptWrite(repository.putSettings(settings), dependencies);
        if (isSaved) setState(settings);
        return isSaved;
      }),
  };
}

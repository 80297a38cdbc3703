import { useStore } from 'zustand';

import type { Settings } from '@/logic/types';

import { useAppStores } from './useAppStores';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useAppStores().settings, (settings) => settings[name]);
}

import { useCallback, useEffect, useState } from 'react';

import { useAppStores } from '@/hooks/useAppStores';
import type { Services } from '@/services/services';
import { useServices } from '@/services/ServicesContext';
import type { AppStores } from '@/store/appStores';
import { recoverPendingRecordings, type RecoveryOutcome } from '@/store/recordingRecovery';

export type LaunchNotice = RecoveryOutcome | { status: 'unreadable'; recordCount: number };

type LaunchState =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; notices: LaunchNotice[] };

async function loadStoredData(stores: AppStores, services: Services): Promise<LaunchState> {
  try {
    await stores.settings.loadSettings();
    await stores.library.loadLibrary();
  } catch {
    return { status: 'failed' };
  }
  const notices: LaunchNotice[] = await recoverPendingRecordings(stores, services);
  const { unreadableCount } = stores.library.getState();
  if (unreadableCount > 0) notices.push({ status: 'unreadable', recordCount: unreadableCount });
  return { status: 'ready', notices };
}

/** Loads the stored data and finishes whatever the previous run left incomplete. */
export function useLaunch(): { launchState: LaunchState; retryLaunch(): void } {
  const stores = useAppStores();
  const services = useServices();
  const [launchState, setLaunchState] = useState<LaunchState>({ status: 'loading' });
  const isLoading = launchState.status === 'loading';

  useEffect(() => {
    if (isLoading) void loadStoredData(stores, services).then(setLaunchState);
  }, [isLoading, stores, services]);

  const retryLaunch = useCallback(() => setLaunchState({ status: 'loading' }), []);
  return { launchState, retryLaunch };
}

import type { Services } from '@/services/services';

import type { AppStores } from './appStores';

export interface RecoveryOutcome {
  raceId: string;
  status: 'recovered' | 'lost';
}

export async function recoverPendingRecordings(
  _stores: AppStores,
  _services: Services,
): Promise<RecoveryOutcome[]> {
  return [];
}

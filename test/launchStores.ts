import { type AppStores, createAppStores } from '@/store/appStores';

import type { TestServices } from './testServices';

/** Creates and loads the stores as a launch does. Call it again on the same services to simulate a restart. */
export async function launchStores(
  services: TestServices,
  onWriteFailure: (error: unknown) => void = () => undefined,
): Promise<AppStores> {
  const stores = createAppStores(services, onWriteFailure);
  await stores.settings.loadSettings();
  await stores.library.loadLibrary();
  return stores;
}

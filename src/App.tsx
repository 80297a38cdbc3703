/// <reference types="expo/types/metro-require" />
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from '@/components/app/AppProviders';
import type { Services } from '@/services/services';

const routeContext = require.context('../app', true, /\.tsx$/);

// LaunchGate hides the splash screen once fonts and stored data have loaded.
void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}

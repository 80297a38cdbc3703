import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ToastHost';
import { showToast } from '@/hooks/showToast';
import { AppStoresContext } from '@/hooks/useAppStores';
import { createI18n } from '@/i18n/createI18n';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';
import { createAppStores } from '@/store/appStores';

import { AppearanceProvider } from './AppearanceProvider';
import { LaunchGate } from './LaunchGate';

function createAppContext(services: Services) {
  const stores = createAppStores(services, () => showToast('error', i18n.t('common.writeFailed')));
  const i18n = createI18n(stores.settings.getState().language);
  stores.settings.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });
  return { stores, i18n };
}

/** Renders `children` once the stored data has loaded. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [{ stores, i18n }] = useState(() => createAppContext(services));
  return (
    <ServicesContext value={services}>
      <AppStoresContext value={stores}>
        <I18nextProvider i18n={i18n}>
          <AppearanceProvider>
            <GestureHandlerRootView style={styles.root}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <LaunchGate>{children}</LaunchGate>
                <ToastHost />
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </AppearanceProvider>
        </I18nextProvider>
      </AppStoresContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconMedallion } from '@/components/IconMedallion';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';
import { useLaunch } from '@/hooks/app/useLaunch';
import { PALETTES } from '@/theme/colors';
import { FONT_ASSETS } from '@/theme/fonts';

import { LaunchNotices } from './LaunchNotices';

export function LaunchGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { launchState, retryLaunch } = useLaunch();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = launchState.status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) {
    return (
      <View testID="splash" style={styles.splash}>
        <Logo size={96} />
      </View>
    );
  }
  if (launchState.status === 'failed') {
    return (
      <Screen>
        <StateMessage
          illustration={<IconMedallion icon={DatabaseZap} color="danger" />}
          title={t('launch.loadFailed.title')}
          message={t('launch.loadFailed.message')}
        >
          <Button label={t('common.retry')} icon={RotateCw} onPress={retryLaunch} testID="retry-launch" />
        </StateMessage>
      </Screen>
    );
  }
  return (
    <>
      {children}
      <LaunchNotices notices={launchState.notices} />
    </>
  );
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: PALETTES.dark.background,
  },
});

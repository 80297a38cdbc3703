import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as ScreenOrientation from 'expo-screen-orientation';
import { Appearance, AppState, Platform } from 'react-native';

import type { HapticKind, SystemService } from '@/services/system';

const KEEP_AWAKE_TAG = 'finishframe';
/** `ActivityInfo.SCREEN_ORIENTATION_LOCKED`: the current rotation, whatever the device's natural one is. */
const ANDROID_SCREEN_ORIENTATION_LOCKED = 14;

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  light: () => Haptics.selectionAsync(),
  firm: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

async function lockOrientation(): Promise<void> {
  await ScreenOrientation.lockPlatformAsync(
    Platform.OS === 'android'
      ? { screenOrientationConstantAndroid: ANDROID_SCREEN_ORIENTATION_LOCKED }
      : { screenOrientationArrayIOS: [await ScreenOrientation.getOrientationAsync()] },
  );
}

export function createDeviceSystem(): SystemService {
  return {
    subscribeToAppState(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        listener(state === 'active' || state === 'background' ? state : 'inactive');
      });
      return () => subscription.remove();
    },
    openSettings,
    lockOrientation,
    unlockOrientation: () => ScreenOrientation.unlockAsync(),
    setKeepAwake: (isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    // A phone without a vibration motor rejects, which must not affect the action that was confirmed.
    playHaptic: (kind) => void Promise.allSettled([HAPTIC_PLAYERS[kind]()]),
    getLocale() {
      const locales = getLocales();
      return {
        languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
        regionCode: locales[0].regionCode,
      };
    },
    getAppVersion: () => Constants.expoConfig?.version ?? '',
  };
}

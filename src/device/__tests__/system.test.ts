import * as ScreenOrientation from 'expo-screen-orientation';
import { AppState, Platform } from 'react-native';

import { createDeviceSystem } from '../system';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  getOrientationAsync: jest.fn(),
  lockPlatformAsync: jest.fn(),
}));

it('locks the screen to its current orientation', async () => {
  const { LANDSCAPE_RIGHT } = ScreenOrientation.Orientation;
  jest.mocked(ScreenOrientation.getOrientationAsync).mockResolvedValue(LANDSCAPE_RIGHT);

  await createDeviceSystem().lockOrientation();

  expect(ScreenOrientation.lockPlatformAsync).toHaveBeenCalledWith(
    Platform.select({
      ios: { screenOrientationArrayIOS: [LANDSCAPE_RIGHT] },
      android: { screenOrientationConstantAndroid: 14 },
    }),
  );
});

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('reports the app state %s as %s', (nativeState, expectedState) => {
  const listener = jest.fn();
  createDeviceSystem().subscribeToAppState(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](nativeState);

  expect(listener).toHaveBeenCalledWith(expectedState);
});

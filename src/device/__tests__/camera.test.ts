import { Platform } from 'react-native';

import { nativeCamera, resetNativeCamera } from '../../../test/fakes/nativeCamera';
import { createDeviceCamera } from '../camera';

jest.mock(
  'react-native-nitro-modules',
  () => jest.requireActual('../../../test/fakes/nativeCamera').nitroModulesMock,
);

beforeEach(resetNativeCamera);

it('lists the supported rates before the permission is granted', async () => {
  nativeCamera.permissions.camera = 'not-determined';
  nativeCamera.maxFps = 60;

  expect(await createDeviceCamera().getSupportedFrameRates()).toEqual([30, 60]);
});

it('lists no rate without a back camera', async () => {
  nativeCamera.hasDevice = false;

  expect(await createDeviceCamera().getSupportedFrameRates()).toEqual([]);
});

it.each([
  ['authorized', 'granted'],
  ['not-determined', 'requestable'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
] as const)('reports the permission status %s as %s', (nativeStatus, expected) => {
  nativeCamera.permissions.microphone = nativeStatus;

  expect(createDeviceCamera().getPermissionStatus('microphone')).toBe(expected);
});

it.each([
  ['camera', 'microphone'],
  ['microphone', 'camera'],
] as const)('requests the %s permission without the %s', async (permission, otherPermission) => {
  nativeCamera.permissions = { camera: 'not-determined', microphone: 'not-determined' };
  const camera = createDeviceCamera();

  await camera.requestPermission(permission);

  expect(camera.getPermissionStatus(permission)).toBe('granted');
  expect(camera.getPermissionStatus(otherPermission)).toBe('requestable');
});

it("names files after the platform's container", () => {
  expect(createDeviceCamera().videoFileExtension).toBe(Platform.select({ ios: 'mov', android: 'mp4' }));
});

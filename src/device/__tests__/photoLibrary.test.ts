import { createDevicePhotoLibrary } from '../photoLibrary';

const mockRequestPermissions = jest.fn();
const mockCreateAsset = jest.fn();

jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: (...parameters: unknown[]) => mockRequestPermissions(...parameters),
  Asset: { create: (fileUri: string) => mockCreateAsset(fileUri) },
}));

it('requests write-only access and no read permission', async () => {
  mockRequestPermissions.mockResolvedValue({ granted: true });

  await createDevicePhotoLibrary().requestAddPermission();

  expect(mockRequestPermissions).toHaveBeenLastCalledWith(true, []);
});

it.each([true, false])('resolves %s when that is the permission response', async (granted) => {
  mockRequestPermissions.mockResolvedValue({ granted });

  await expect(createDevicePhotoLibrary().requestAddPermission()).resolves.toBe(granted);
});

it('creates an asset from the video file', async () => {
  await createDevicePhotoLibrary().addVideo('file:///videos/race.mov');

  expect(mockCreateAsset).toHaveBeenLastCalledWith('file:///videos/race.mov');
});

it('rejects when the asset cannot be created', async () => {
  mockCreateAsset.mockRejectedValueOnce(new Error('Disk full'));

  await expect(createDevicePhotoLibrary().addVideo('file:///videos/race.mov')).rejects.toThrow('Disk full');
});

import { Directory, File, Paths } from 'expo-file-system';
import { readFileSync } from 'node:fs';

import { createDeviceVideoFiles } from '../videoFiles';

function writeVideo(bytes: Uint8Array): void {
  new File(Paths.document, 'videos', 'race.mp4').write(bytes);
}

afterEach(() => new Directory(Paths.document, 'videos').delete());

it('resolves a video against the current document directory', () => {
  expect(createDeviceVideoFiles().resolveUri('race.mp4')).toBe(
    new File(Paths.document, 'videos', 'race.mp4').uri,
  );
});

it('reads the frame table through ranged reads', async () => {
  const videoFiles = createDeviceVideoFiles();
  writeVideo(new Uint8Array(readFileSync('dev/clips/finish-30fps.mp4')));

  expect((await videoFiles.readFrameTable('race.mp4')).frameTicks).toHaveLength(390);
});

it('gives no size for a deleted video', async () => {
  const videoFiles = createDeviceVideoFiles();
  writeVideo(new Uint8Array(10));

  await videoFiles.deleteVideo('race.mp4');

  expect(await videoFiles.getSizeBytes('race.mp4')).toBeNull();
});

it('resolves the deletion of a missing video', async () => {
  await expect(createDeviceVideoFiles().deleteVideo('race.mp4')).resolves.toBeUndefined();
});

import { randomUUID } from 'expo-crypto';

import { createDeviceKeyValueStore } from '@/device/keyValueStore';
import { createDeviceVideoPlayer } from '@/device/videoPlayer';
import type { Services } from '@/services/services';

import { createFakeCamera } from './fakes/fakeCamera';
import { createFakeFilePicker } from './fakes/fakeFilePicker';
import { createFakeFrameImages } from './fakes/fakeFrameImages';
import { createFakePdfPrinter } from './fakes/fakePdfPrinter';
import { createFakePhotoLibrary } from './fakes/fakePhotoLibrary';
import { createFakeShareSheet } from './fakes/fakeShareSheet';
import { createFakeSystem } from './fakes/fakeSystem';
import { createFakeVideoFiles } from './fakes/fakeVideoFiles';
import type { PreviewParameters } from './previewParameters';
import { seedSampleData } from './sampleData';

/** The real player and key-value store, which work in a browser, and fakes for the rest. */
export async function createPreviewServices(parameters: PreviewParameters): Promise<Services> {
  const keyValueStore = createDeviceKeyValueStore();
  const videoFiles = createFakeVideoFiles(parameters);
  const context = { parameters, videoFiles };
  if (parameters.hasSampleData) await seedSampleData(keyValueStore, videoFiles);
  return {
    camera: createFakeCamera(context),
    videoPlayer: createDeviceVideoPlayer(),
    frameImages: createFakeFrameImages(context),
    videoFiles,
    keyValueStore,
    pdfPrinter: createFakePdfPrinter(context),
    shareSheet: createFakeShareSheet(context),
    photoLibrary: createFakePhotoLibrary(context),
    filePicker: createFakeFilePicker(context),
    system: createFakeSystem(parameters),
    getTimestampMs: Date.now,
    createId: randomUUID,
  };
}

import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';

import { createDeviceCamera } from './camera';
import { createDeviceFilePicker } from './filePicker';
import { createDeviceFrameImages } from './frameImages';
import { createDeviceKeyValueStore } from './keyValueStore';
import { createDevicePdfPrinter } from './pdfPrinter';
import { createDevicePhotoLibrary } from './photoLibrary';
import { createDeviceShareSheet } from './shareSheet';
import { createDeviceSystem } from './system';
import { createDeviceVideoFiles } from './videoFiles';
import { createDeviceVideoPlayer } from './videoPlayer';

export function createDeviceServices(): Services {
  return {
    camera: createDeviceCamera(),
    videoPlayer: createDeviceVideoPlayer(),
    frameImages: createDeviceFrameImages(),
    videoFiles: createDeviceVideoFiles(),
    keyValueStore: createDeviceKeyValueStore(),
    pdfPrinter: createDevicePdfPrinter(),
    shareSheet: createDeviceShareSheet(),
    photoLibrary: createDevicePhotoLibrary(),
    filePicker: createDeviceFilePicker(),
    system: createDeviceSystem(),
    getTimestampMs: Date.now,
    createId: randomUUID,
  };
}

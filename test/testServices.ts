import { buildFrameTable } from './builders';
import { createFakeCamera } from './fakes/fakeCamera';
import { createFakeFilePicker } from './fakes/fakeFilePicker';
import { createFakeFrameImages } from './fakes/fakeFrameImages';
import { createFakePdfPrinter } from './fakes/fakePdfPrinter';
import { createFakePhotoLibrary } from './fakes/fakePhotoLibrary';
import { createFakeShareSheet } from './fakes/fakeShareSheet';
import { createFakeSystem } from './fakes/fakeSystem';
import { createFakeVideoPlayer } from './fakes/fakeVideoPlayer';
import { createInMemoryKeyValueStore } from './fakes/inMemoryKeyValueStore';
import { createInMemoryVideoFiles } from './fakes/inMemoryVideoFiles';
import { type SeedData, writeSeedData } from './seedData';

export type TestServices = ReturnType<typeof createTestServices>;

/** The clock starts at local noon on 12 June 2027 and advances 1 ms for each reading. */
export function createTestServices() {
  const videoFiles = createInMemoryVideoFiles();
  let timestampMs = new Date(2027, 5, 12, 12).getTime();
  let idCount = 0;
  return {
    camera: createFakeCamera(videoFiles),
    videoPlayer: createFakeVideoPlayer(videoFiles),
    frameImages: createFakeFrameImages(videoFiles),
    videoFiles,
    keyValueStore: createInMemoryKeyValueStore(),
    pdfPrinter: createFakePdfPrinter(),
    shareSheet: createFakeShareSheet(),
    photoLibrary: createFakePhotoLibrary(),
    filePicker: createFakeFilePicker(),
    system: createFakeSystem(),
    getTimestampMs: () => timestampMs++,
    createId: () => `id-${++idCount}`,
  };
}

/** Stores `data`, and gives each recorded race a 10 MB file with the default frame table. */
export async function createSeededServices(data: SeedData): Promise<TestServices> {
  const services = createTestServices();
  await writeSeedData(services.keyValueStore, data);
  services.keyValueStore.writtenKeys.length = 0;
  const frameTable = buildFrameTable();
  for (const race of data.races ?? []) {
    if (race.status !== 'draft')
      services.videoFiles.files.set(race.videoUri, { sizeBytes: 10e6, frameTable });
  }
  return services;
}

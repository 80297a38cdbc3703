import type { RaceRecord } from '@/logic/types';
import { createRepository } from '@/storage/repository';
import { recoverPendingRecordings } from '@/store/recordingRecovery';
import { createRecordingStore } from '@/store/recordingStore';

import { buildDraftRace, buildFinishLine } from './builders';
import { launchStores } from './launchStores';
import { createSeededServices } from './testServices';

/** The `videoUri` of the first recording, from the test services' first id. */
export const NEW_VIDEO_URI = 'id-1.mp4';
export const FRAMING = { finishLine: buildFinishLine({ x1: 0.4, x2: 0.4, widthPx: 12 }), zoom: 2 };

/** Runs everything that waits for no timer. It needs fake timers. */
export async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** A recording store for `race`, over the real library store and repository. */
export async function createRecordingHarness(race: RaceRecord = buildDraftRace()) {
  const services = await createSeededServices({ races: [race] });
  const stores = await launchStores(services);
  const openCamera = () => createRecordingStore({ raceId: race.id, stores, services });
  const store = openCamera();
  return {
    ...services,
    stores,
    store,
    /** A later visit to Camera in the same run. */
    openCamera,
    startRecording: () => store.startRecording(services.camera.createSession(), FRAMING),
    async stopRecording() {
      store.stopRecording('user');
      await flushPromises();
    },
    readRace: () => createRepository(services.keyValueStore).getRace(race.id),
    /** Launches again on the same storage, as after a kill, and resolves the outcomes of the recovery. */
    relaunch: async () => recoverPendingRecordings(await launchStores(services), services),
  };
}

/** A harness whose recorder is running. */
export async function createRunningRecording(race?: RaceRecord) {
  const harness = await createRecordingHarness(race);
  await harness.startRecording();
  return harness;
}

import { buildDraftRace, buildFrameTable } from '../../../test/builders';
import {
  createRecordingHarness,
  createRunningRecording,
  flushPromises,
  FRAMING,
  NEW_VIDEO_URI,
} from '../../../test/recordingHarness';

jest.useFakeTimers();

const SAVED_RACE = { status: 'recorded', videoUri: NEW_VIDEO_URI, ...FRAMING };

describe('the end of a recording', () => {
  it('saves the race on Stop', async () => {
    const { store, stopRecording, readRace } = await createRunningRecording();

    await stopRecording();

    expect(store.getState()).toMatchObject({ phase: 'saved', cause: 'user' });
    expect(await readRace()).toMatchObject(SAVED_RACE);
    expect(await readRace()).not.toHaveProperty('pendingRecording');
  });

  it.each([
    ['a call reported as an error with the file present', 'error', 'interrupted'],
    ['a finish nobody asked for', 'finished', 'interrupted'],
    ['the size cap', 'sizeLimit', 'sizeLimit'],
  ] as const)('saves the race after %s', async (_description, end, cause) => {
    const { store, camera, readRace } = await createRunningRecording();

    camera.endRecording(end);
    await flushPromises();

    expect(store.getState()).toMatchObject({ phase: 'saved', cause });
    expect(await readRace()).toMatchObject(SAVED_RACE);
  });

  it('stops and saves once for Stop and backgrounding together', async () => {
    const { store, camera, keyValueStore } = await createRunningRecording();
    keyValueStore.writtenKeys.length = 0;

    store.stopRecording('user');
    store.stopRecording('interrupted');
    camera.endRecording('error');
    await flushPromises();

    expect(camera.stopCount).toBe(1);
    expect(keyValueStore.writtenKeys).toEqual(['race:race-1']);
    expect(store.getState()).toMatchObject({ phase: 'saved', cause: 'user' });
  });

  it('reports a file with no frames as lost, and leaves the draft as it was', async () => {
    const { store, camera, videoFiles, stopRecording, readRace } = await createRunningRecording();
    camera.recordedTable = undefined;

    await stopRecording();

    expect(store.getState()).toEqual({ phase: 'idle', failure: 'lost' });
    expect(await readRace()).toEqual(buildDraftRace());
    expect(videoFiles.files.size).toBe(0);
  });

  it('ignores a late event from an earlier recorder', async () => {
    const { store, camera, startRecording, stopRecording } = await createRunningRecording();
    camera.recordedTable = undefined;
    await stopRecording();
    await startRecording();

    camera.recordings[0]?.onEnd('error');
    await flushPromises();

    expect(store.getState().phase).toBe('recording');
  });
});

describe('a recorder that never finishes', () => {
  async function createStuckRecording() {
    const harness = await createRunningRecording();
    harness.camera.shouldEndOnStop = false;
    await harness.stopRecording();
    return harness;
  }

  it('has its file saved after the timeout, if the file has frames', async () => {
    const { videoFiles, readRace } = await createStuckRecording();
    videoFiles.files.set(NEW_VIDEO_URI, { sizeBytes: 10e6, frameTable: buildFrameTable() });

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await readRace()).toMatchObject(SAVED_RACE);
  });

  it('keeps a file that has no index yet', async () => {
    const { store, videoFiles } = await createStuckRecording();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(store.getState().phase).toBe('saveFailed');
    expect(videoFiles.files.has(NEW_VIDEO_URI)).toBe(true);
  });

  it('has its file saved when it finishes after all', async () => {
    const { camera, readRace } = await createStuckRecording();
    await jest.advanceTimersByTimeAsync(10_000);

    camera.endRecording('finished');
    await flushPromises();

    expect(await readRace()).toMatchObject(SAVED_RACE);
  });

  it('does not hide from Review the frames that it writes after the timeout', async () => {
    const { camera, videoFiles, stores } = await createStuckRecording();
    videoFiles.files.set(NEW_VIDEO_URI, {
      sizeBytes: 10e6,
      frameTable: buildFrameTable({ frameCount: 600 }),
    });
    await jest.advanceTimersByTimeAsync(10_000);

    camera.endRecording('finished');

    expect((await stores.loadFrameTable(NEW_VIDEO_URI)).frameTicks).toHaveLength(780);
  });
});

describe('a failed save', () => {
  /** Every write fails from the Record tap on, so not even the pending recording is stored. */
  async function createFailedSave() {
    const harness = await createRecordingHarness();
    harness.keyValueStore.shouldFailWrite = () => true;
    await harness.startRecording();
    await harness.stopRecording();
    harness.keyValueStore.shouldFailWrite = () => false;
    return harness;
  }

  it('succeeds on Retry after a failed write', async () => {
    const { store, readRace } = await createFailedSave();
    expect(store.getState().phase).toBe('saveFailed');

    await store.retrySave();

    expect(await readRace()).toMatchObject(SAVED_RACE);
  });

  it('succeeds on Retry after a failed read', async () => {
    const { store, videoFiles, stopRecording, readRace } = await createRunningRecording();
    videoFiles.shouldFailRead = () => true;
    await stopRecording();
    videoFiles.shouldFailRead = () => false;

    await store.retrySave();

    expect(await readRace()).toMatchObject(SAVED_RACE);
  });

  it('blocks a new recording', async () => {
    const { camera, startRecording } = await createFailedSave();

    await startRecording();

    expect(camera.recordings).toHaveLength(1);
  });

  it('blocks a new recording on a later visit', async () => {
    const { camera, openCamera } = await createFailedSave();

    await openCamera().startRecording(camera.createSession(), FRAMING);

    expect(camera.recordings).toHaveLength(1);
  });

  it('can be retried on a later visit', async () => {
    const { openCamera, readRace } = await createFailedSave();

    await openCamera().retrySave();

    expect(await readRace()).toMatchObject(SAVED_RACE);
  });

  it('can be discarded, which deletes the file', async () => {
    const { store, videoFiles, openCamera, readRace } = await createFailedSave();

    await store.discardUnsavedRecording();

    expect(videoFiles.files.size).toBe(0);
    expect(await readRace()).toEqual(buildDraftRace());
    expect(openCamera().getState()).toEqual({ phase: 'idle' });
  });

  it('keeps its file when the discard cannot be written', async () => {
    const { store, videoFiles, keyValueStore } = await createFailedSave();
    keyValueStore.shouldFailWrite = () => true;

    await store.discardUnsavedRecording();

    expect(store.getState().phase).toBe('saveFailed');
    expect(videoFiles.files.has(NEW_VIDEO_URI)).toBe(true);
  });
});

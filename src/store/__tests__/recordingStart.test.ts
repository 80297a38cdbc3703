import { buildDraftRace } from '../../../test/builders';
import {
  createRecordingHarness,
  createRunningRecording,
  flushPromises,
  FRAMING,
  NEW_VIDEO_URI,
} from '../../../test/recordingHarness';

jest.useFakeTimers();

const waitForMs = (delayMs: number) => new Promise<void>((resolve) => setTimeout(resolve, delayMs));

describe('starting a recording', () => {
  it('stores the pending recording before the recorder starts', async () => {
    const { camera, startRecording, readRace } = await createRecordingHarness();
    let raceAtStart;
    camera.waitForRecorder = async () => {
      raceAtStart = await readRace();
    };

    await startRecording();

    expect(raceAtStart).toMatchObject({ pendingRecording: { videoUri: NEW_VIDEO_URI, ...FRAMING } });
  });

  it('starts one recorder for a double tap', async () => {
    const { camera, startRecording } = await createRecordingHarness();

    await Promise.all([startRecording(), startRecording()]);

    expect(camera.recordings).toHaveLength(1);
  });

  it.each([
    [400e6, 300e6],
    [null, undefined],
  ])('with %s free bytes, caps the file at %s', async (freeBytes, maxSizeBytes) => {
    const { camera, videoFiles, startRecording } = await createRecordingHarness();
    videoFiles.freeBytes = freeBytes;

    await startRecording();

    expect(camera.recordings).toEqual([expect.objectContaining({ maxSizeBytes })]);
  });

  it('records without a cap when reading the free space fails', async () => {
    const { store, videoFiles, startRecording } = await createRecordingHarness();
    videoFiles.getFreeBytes = () => Promise.reject(new Error('Injected failure'));

    await startRecording();

    expect(store.getState().phase).toBe('recording');
  });

  it('refuses when only the reserve is free', async () => {
    const { store, camera, videoFiles, startRecording } = await createRecordingHarness();
    videoFiles.freeBytes = 100e6;

    await startRecording();

    expect(store.getState()).toEqual({ phase: 'idle', failure: 'storageFull' });
    expect(camera.recordings).toEqual([]);
  });

  it('leaves the draft as it was when the recorder refuses to start', async () => {
    const { store, camera, startRecording, readRace } = await createRecordingHarness();
    camera.waitForRecorder = () => Promise.reject(new Error('Injected failure'));

    await startRecording();
    await flushPromises();

    expect(store.getState()).toEqual({ phase: 'idle', failure: 'startFailed' });
    expect(await readRace()).toEqual(buildDraftRace());
  });

  it('gives up on a recorder that never starts', async () => {
    const { store, camera, startRecording } = await createRecordingHarness();
    camera.waitForRecorder = () => new Promise(() => undefined);

    void startRecording();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(store.getState()).toEqual({ phase: 'idle', failure: 'startFailed' });
  });

  it('stops a recorder that begins after the app has left the screen', async () => {
    const { store, camera, startRecording } = await createRecordingHarness();
    camera.waitForRecorder = () => waitForMs(400);
    void startRecording();
    await flushPromises();

    store.stopRecording('interrupted');
    await jest.advanceTimersByTimeAsync(400);

    expect(store.getState()).toMatchObject({ phase: 'saved', cause: 'interrupted' });
  });

  it('starts no recorder when the app leaves the screen during the pending write', async () => {
    const { store, camera, startRecording, readRace } = await createRecordingHarness();

    void startRecording();
    store.stopRecording('interrupted');
    await flushPromises();

    expect(camera.recordings).toEqual([]);
    expect(await readRace()).toEqual(buildDraftRace());
  });

  it('saves the race although the pending recording could not be written', async () => {
    const { keyValueStore, startRecording, stopRecording, readRace } = await createRecordingHarness();
    keyValueStore.shouldFailWrite = () => true;
    await startRecording();
    keyValueStore.shouldFailWrite = () => false;

    await stopRecording();

    expect(await readRace()).toMatchObject({ status: 'recorded', videoUri: NEW_VIDEO_URI, ...FRAMING });
  });
});

describe('the Start tap', () => {
  it("is measured against the recorder's duration, not the Record tap", async () => {
    const { store, camera, startRecording, stopRecording, readRace } = await createRecordingHarness();
    camera.waitForRecorder = () => waitForMs(400);
    void startRecording();
    await jest.advanceTimersByTimeAsync(2400);
    camera.recordedDurationMs = 2000;

    store.markRaceStart();
    await stopRecording();

    expect(await readRace()).toMatchObject({ startMethod: 'tapped', startFrameIndex: 120 });
  });

  it('works once', async () => {
    const { store, camera, stopRecording, readRace } = await createRunningRecording();
    camera.recordedDurationMs = 1000;
    store.markRaceStart();
    camera.recordedDurationMs = 3000;

    store.markRaceStart();
    await stopRecording();

    expect(await readRace()).toMatchObject({ startFrameIndex: 60 });
  });

  it('is ignored before the first frame', async () => {
    const { store, stopRecording, readRace } = await createRunningRecording();

    store.markRaceStart();
    await stopRecording();

    expect(await readRace()).toMatchObject({ startMethod: 'notSet', startOffsetMs: 0 });
  });

  it('reaches the saved race although its own write failed', async () => {
    const { store, camera, keyValueStore, stopRecording, readRace } = await createRunningRecording();
    camera.recordedDurationMs = 1000;
    keyValueStore.shouldFailWrite = () => true;
    store.markRaceStart();
    await flushPromises();
    keyValueStore.shouldFailWrite = () => false;

    await stopRecording();

    expect(await readRace()).toMatchObject({ startMethod: 'tapped', startFrameIndex: 60 });
  });
});

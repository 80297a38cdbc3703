import { buildDraftRace, buildFrameTable } from '../../../test/builders';
import {
  createRecordingHarness,
  createRunningRecording,
  flushPromises,
  FRAMING,
  NEW_VIDEO_URI,
} from '../../../test/recordingHarness';

jest.useFakeTimers();

/** iOS writes fragments, so its file is playable before the recorder has closed it. */
async function createRecordingWithPlayableFile() {
  const harness = await createRunningRecording();
  harness.videoFiles.files.set(NEW_VIDEO_URI, { sizeBytes: 10e6, frameTable: buildFrameTable() });
  return harness;
}

describe('after a kill in mid-recording', () => {
  it('attaches a playable file, with its line and its Start tap', async () => {
    const { store, camera, relaunch, readRace } = await createRecordingWithPlayableFile();
    camera.recordedDurationMs = 1000;
    store.markRaceStart();
    await flushPromises();

    expect(await relaunch()).toEqual([{ raceId: 'race-1', status: 'recovered' }]);
    expect(await readRace()).toMatchObject({ status: 'recorded', startFrameIndex: 60, ...FRAMING });
  });

  it('reports an unplayable file as lost, and deletes it', async () => {
    const { videoFiles, relaunch, readRace } = await createRunningRecording();

    expect(await relaunch()).toEqual([{ raceId: 'race-1', status: 'lost' }]);
    expect(await readRace()).toEqual(buildDraftRace());
    expect(videoFiles.files.size).toBe(0);
  });

  it('reports a missing file as lost', async () => {
    const { videoFiles, relaunch } = await createRunningRecording();
    videoFiles.files.clear();

    expect(await relaunch()).toEqual([{ raceId: 'race-1', status: 'lost' }]);
  });

  it('reports the outcome at one launch only', async () => {
    const { relaunch } = await createRecordingWithPlayableFile();
    await relaunch();

    expect(await relaunch()).toEqual([]);
  });

  it.each(['read', 'write'])('keeps the recording for the next launch when a %s fails', async (operation) => {
    const { videoFiles, keyValueStore, relaunch } = await createRecordingWithPlayableFile();
    let isFailing = true;
    videoFiles.shouldFailRead = () => isFailing && operation === 'read';
    keyValueStore.shouldFailWrite = () => isFailing && operation === 'write';
    expect(await relaunch()).toEqual([{ raceId: 'race-1', status: 'unsaved' }]);

    isFailing = false;

    expect(await relaunch()).toEqual([{ raceId: 'race-1', status: 'recovered' }]);
  });

  it('resolves when the size of the file cannot be read', async () => {
    const { videoFiles, relaunch } = await createRecordingWithPlayableFile();
    videoFiles.getSizeBytes = () => Promise.reject(new Error('Injected failure'));

    expect(await relaunch()).toEqual([{ raceId: 'race-1', status: 'unsaved' }]);
  });
});

it('writes nothing, and deletes no unlisted video, when nothing is pending', async () => {
  const { videoFiles, keyValueStore, relaunch } = await createRecordingHarness();
  videoFiles.files.set('unlisted.mp4', { sizeBytes: 10e6 });

  await relaunch();

  expect(keyValueStore.writtenKeys).toEqual([]);
  expect(videoFiles.files.has('unlisted.mp4')).toBe(true);
});

import { buildFramePosition, buildLaneMarks, buildRaceRecord } from '../../../test/builders';
import {
  createRecordingHarness,
  createRunningRecording,
  flushPromises,
  NEW_VIDEO_URI,
} from '../../../test/recordingHarness';

jest.useFakeTimers();

const OLD_VIDEO_URI = 'old.mp4';
const OLD_RACE = buildRaceRecord({
  status: 'reviewed',
  videoUri: OLD_VIDEO_URI,
  startFrameIndex: 60,
  laneMarks: buildLaneMarks({ 3: 600 }),
  bookmarks: [{ id: 'bookmark-1', ...buildFramePosition(300) }],
});

type Harness = Awaited<ReturnType<typeof createRecordingHarness>>;

it('replaces the video, the marks, the bookmarks and the start', async () => {
  const { videoFiles, stopRecording, readRace } = await createRunningRecording(OLD_RACE);

  await stopRecording();

  expect(await readRace()).toMatchObject({
    status: 'recorded',
    videoUri: NEW_VIDEO_URI,
    laneMarks: [],
    bookmarks: [],
    startMethod: 'notSet',
    startFrameIndex: 0,
  });
  expect([...videoFiles.files.keys()]).toEqual([NEW_VIDEO_URI]);
});

it.each<[string, (harness: Harness) => void]>([
  ['the disk is full', ({ videoFiles }) => (videoFiles.freeBytes = 0)],
  [
    'the recorder does not start',
    ({ camera }) => (camera.waitForRecorder = () => Promise.reject(new Error('Injected'))),
  ],
  ['the recorder does not finish', ({ camera }) => (camera.shouldEndOnStop = false)],
  ['the new file has no frames', ({ camera }) => (camera.recordedTable = undefined)],
  ['the new file cannot be read', ({ videoFiles }) => (videoFiles.shouldFailRead = () => true)],
  ['no record can be written', ({ keyValueStore }) => (keyValueStore.shouldFailWrite = () => true)],
  [
    'only the pending recording can be written',
    ({ keyValueStore }) => (keyValueStore.shouldFailWrite = () => keyValueStore.writtenKeys.length > 0),
  ],
])('leaves the old race whole when %s', async (_description, injectFailure) => {
  const harness = await createRecordingHarness(OLD_RACE);
  injectFailure(harness);

  await harness.startRecording();
  await flushPromises();
  await harness.stopRecording();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await harness.readRace()).toMatchObject(OLD_RACE);
  expect(harness.videoFiles.files.has(OLD_VIDEO_URI)).toBe(true);
});

it('leaves the old race whole after a kill that left no playable file', async () => {
  const { videoFiles, relaunch, readRace } = await createRunningRecording(OLD_RACE);

  await relaunch();

  expect(await readRace()).toEqual(OLD_RACE);
  expect([...videoFiles.files.keys()]).toEqual([OLD_VIDEO_URI]);
});

it('saves the new race although the old video cannot be deleted', async () => {
  const { store, videoFiles, stopRecording, readRace } = await createRunningRecording(OLD_RACE);
  videoFiles.shouldFailDelete = () => true;

  await stopRecording();

  expect(store.getState().phase).toBe('saved');
  expect(await readRace()).toMatchObject({ videoUri: NEW_VIDEO_URI, obsoleteVideoUris: [OLD_VIDEO_URI] });
});

it.each<[string, (harness: Harness) => void]>([
  ['the deletion', ({ videoFiles }) => (videoFiles.shouldFailDelete = () => true)],
  [
    'the write after the deletion',
    ({ keyValueStore, videoFiles }) =>
      (keyValueStore.shouldFailWrite = () => !videoFiles.files.has(OLD_VIDEO_URI)),
  ],
])(
  'finishes removing the old video at the next launch when %s failed',
  async (_description, injectFailure) => {
    const harness = await createRunningRecording(OLD_RACE);
    injectFailure(harness);
    await harness.stopRecording();
    harness.videoFiles.shouldFailDelete = () => false;
    harness.keyValueStore.shouldFailWrite = () => false;

    await harness.relaunch();

    expect([...harness.videoFiles.files.keys()]).toEqual([NEW_VIDEO_URI]);
    expect(await harness.readRace()).not.toHaveProperty('obsoleteVideoUris');
  },
);

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildFrameTable, buildLaneMarks, buildRaceRecord } from '../builders';
import { readStoredRace } from '../renderApp';
import { advanceTime, CAMERA_PATH, createDraftServices, renderCamera, REVIEW_PATH } from '../renderCamera';
import { createSeededServices, type TestServices } from '../testServices';

async function renderRecording() {
  const services = await createDraftServices();
  const app = await renderCamera(services);
  await app.pressButton('Record');
  return { services, ...app };
}

async function setRecordedDuration(services: TestServices, durationMs: number): Promise<void> {
  services.camera.recordedDurationMs = durationMs;
  await advanceTime(100);
}

/** Opens Camera above Project Detail, so that Back has a screen to go to. */
async function pushCamera(services: TestServices) {
  const app = await renderCamera(services, '/projects/project-1');
  act(() => router.push(CAMERA_PATH));
  await advanceTime(0);
  return app;
}

async function pressBack(): Promise<void> {
  act(() => router.back());
  await advanceTime(0);
}

describe('a heat', () => {
  it('needs only Record, Start and Stop, with the tip still showing', async () => {
    const { services, pressButton, getPathname } = await renderRecording();
    await setRecordedDuration(services, 1000);

    await pressButton('Start');
    await pressButton('Stop recording');

    expect(getPathname()).toBe(REVIEW_PATH);
    expect(await readStoredRace(services)).toMatchObject({ status: 'recorded', startFrameIndex: 60 });
  });

  it('has Start disabled until the recorder has a duration', async () => {
    await renderRecording();

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('takes the start on press-in, not on release', async () => {
    const { services, pressButton } = await renderRecording();
    await setRecordedDuration(services, 2000);

    fireEvent(screen.getByRole('button', { name: 'Start' }), 'pressIn');
    await setRecordedDuration(services, 2300);
    await pressButton('Stop recording');

    expect(await readStoredRace(services)).toMatchObject({ startFrameIndex: 120 });
  });

  it('shows the recording time and the race time', async () => {
    const { services, pressButton } = await renderRecording();
    await setRecordedDuration(services, 1000);
    await pressButton('Start');

    await setRecordedDuration(services, 9800);

    expect(screen.getByTestId('recording-timer')).toHaveTextContent('0:09.8');
    expect(screen.getByTestId('race-clock')).toHaveTextContent('Start set0:08.8');
  });

  it('keeps the screen awake and its orientation locked until Review opens', async () => {
    const { services, pressButton } = await renderRecording();
    expect(services.system).toMatchObject({ isKeptAwake: true, isOrientationLocked: true });

    await pressButton('Stop recording');

    expect(services.system).toMatchObject({ isKeptAwake: false, isOrientationLocked: false });
  });

  it('says so when 30 fps were delivered and 60 were asked for', async () => {
    const { services, pressButton } = await renderRecording();
    services.camera.recordedTable = buildFrameTable({ ticksPerFrame: 20, frameCount: 390 });

    await pressButton('Stop recording');

    expect(screen.getByText('Recorded at 30 fps instead of 60 fps.')).toBeOnTheScreen();
    expect(await readStoredRace(services)).toMatchObject({ fps: 30, requestedFps: 60 });
  });
});

describe('an interruption', () => {
  it('by backgrounding saves the partial file, and says so', async () => {
    const { emitAppState, getPathname } = await renderRecording();

    await emitAppState('background');

    expect(getPathname()).toBe(REVIEW_PATH);
    expect(screen.getByText(/The recording was interrupted/)).toBeOnTheScreen();
  });

  it('by the notification shade does not stop the recording', async () => {
    const { services, emitAppState } = await renderRecording();

    await emitAppState('inactive');

    expect(services.camera.stopCount).toBe(0);
  });

  it('by the size cap says that storage is full', async () => {
    const { services } = await renderRecording();

    act(() => services.camera.endRecording('sizeLimit'));

    expect(
      await screen.findByText('Storage is full. The video is saved up to that point.'),
    ).toBeOnTheScreen();
  });

  it('by a camera failure leaves the preview mounted for the recorder to close its file', async () => {
    const { services } = await renderRecording();

    act(() => services.camera.emitStatus({ kind: 'failed' }));

    expect(services.camera.previewProps).toBeDefined();
  });

  it('by Back saves the race and opens Review', async () => {
    const { pressButton, getPathname } = await pushCamera(await createDraftServices());
    await pressButton('Record');

    await pressBack();

    expect(getPathname()).toBe(REVIEW_PATH);
  });

  it('by a link to another screen still saves the race', async () => {
    const { services } = await renderRecording();

    act(() => router.replace('/settings'));
    await advanceTime(0);

    expect(await readStoredRace(services)).toMatchObject({ status: 'recorded' });
  });
});

describe('a failure', () => {
  async function renderFailedSave() {
    const services = await createDraftServices();
    const app = await pushCamera(services);
    await app.pressButton('Record');
    services.keyValueStore.shouldFailWrite = () => true;
    await app.pressButton('Stop recording');
    services.keyValueStore.shouldFailWrite = () => false;
    return { services, ...app };
  }

  it('to record any frame is explained, with Record available again', async () => {
    const { services, pressButton } = await renderRecording();
    services.camera.recordedTable = undefined;

    await pressButton('Stop recording');

    expect(screen.getByText(/The recording was lost/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  });

  it('to write is cured by Retry', async () => {
    const { pressButton, getPathname } = await renderFailedSave();

    await pressButton('Retry');

    expect(getPathname()).toBe(REVIEW_PATH);
  });

  it('to write is retried when Camera opens again', async () => {
    const { pressButton, getPathname } = await renderFailedSave();
    await pressButton('Back');

    act(() => router.push(CAMERA_PATH));
    await advanceTime(0);

    expect(getPathname()).toBe(REVIEW_PATH);
  });

  it('to write can be given up after a confirmation', async () => {
    const { services, pressButton } = await renderFailedSave();

    await pressButton('Discard recording');
    await pressButton('Discard');

    expect(services.videoFiles.files.size).toBe(0);
    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  });
});

describe('re-recording', () => {
  const race = buildRaceRecord({ laneMarks: buildLaneMarks({ 3: 600 }) });

  it('returns to Review, with the race whole, on Cancel', async () => {
    const services = await createSeededServices({ races: [race] });
    const { pressButton, getPathname } = await renderCamera(services);

    await pressButton('Cancel');

    expect(getPathname()).toBe(REVIEW_PATH);
    expect(await readStoredRace(services)).toMatchObject({
      videoUri: race.videoUri,
      laneMarks: race.laneMarks,
    });
  });

  it('returns to Review on Back after the confirmation', async () => {
    const { pressButton, getPathname } = await pushCamera(await createSeededServices({ races: [race] }));
    await pressButton('Record again');

    await pressBack();

    expect(getPathname()).toBe(REVIEW_PATH);
  });

  it('replaces the video and the marks after the confirmation', async () => {
    const services = await createSeededServices({ races: [race] });
    const { pressButton, recordAndStop } = await renderCamera(services);
    await pressButton('Record again');

    await recordAndStop();

    expect(await readStoredRace(services)).toMatchObject({ videoUri: 'id-1.mp4', laneMarks: [] });
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildFrameTable } from '../builders';
import { readStoredRace } from '../renderApp';
import {
  advanceTime,
  createDraftServices,
  pressBack,
  pushCamera,
  renderRecording,
  REVIEW_PATH,
} from '../renderCamera';
import type { TestServices } from '../testServices';

async function setRecordedDuration(services: TestServices, durationMs: number): Promise<void> {
  services.camera.recordedDurationMs = durationMs;
  await advanceTime(100);
}

describe('a heat', () => {
  it('needs only Record, Start and Stop, with the tip still showing', async () => {
    const { services, pressButton, pressStop, getPathname } = await renderRecording();
    await setRecordedDuration(services, 1000);

    await pressButton('Start');
    await pressStop();

    expect(getPathname()).toBe(REVIEW_PATH);
    expect(await readStoredRace(services)).toMatchObject({ status: 'recorded', startFrameIndex: 60 });
  });

  it('keeps recording after a double tap on Record', async () => {
    const { services } = await renderRecording();
    await advanceTime(200);

    fireEvent.press(screen.getByRole('button', { name: 'Stop recording' }));

    expect(services.camera.stopCount).toBe(0);
  });

  it('has Start disabled until the recorder has a duration', async () => {
    await renderRecording();

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('takes the start on press-in, not on release', async () => {
    const { services, pressStop } = await renderRecording();
    await setRecordedDuration(services, 2000);

    fireEvent(screen.getByRole('button', { name: 'Start' }), 'pressIn');
    await setRecordedDuration(services, 2300);
    await pressStop();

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
    const { services, pressStop } = await renderRecording();
    expect(services.system).toMatchObject({ isKeptAwake: true, isOrientationLocked: true });

    await pressStop();

    expect(services.system).toMatchObject({ isKeptAwake: false, isOrientationLocked: false });
  });

  it('says so when 30 fps were delivered and 60 were asked for', async () => {
    const { services, pressStop } = await renderRecording();
    services.camera.recordedTable = buildFrameTable({ ticksPerFrame: 20, frameCount: 390 });

    await pressStop();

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

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildLaneMarks, buildRaceRecord } from '../builders';
import { readStoredRace } from '../renderApp';
import {
  advanceTime,
  CAMERA_PATH,
  createDraftServices,
  pressBack,
  pushCamera,
  renderCamera,
  renderRecording,
  REVIEW_PATH,
} from '../renderCamera';
import { createSeededServices } from '../testServices';

describe('a failure', () => {
  async function renderFailedSave() {
    const services = await createDraftServices();
    const app = await pushCamera(services);
    await app.pressButton('Record');
    services.keyValueStore.shouldFailWrite = () => true;
    await app.pressStop();
    services.keyValueStore.shouldFailWrite = () => false;
    return { services, ...app };
  }

  it('to record any frame is explained, with Record available again', async () => {
    const { services, pressStop } = await renderRecording();
    services.camera.recordedTable = undefined;

    await pressStop();

    expect(screen.getByText(/The recording was lost/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  });

  it('to write is resolved by Retry', async () => {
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

  it('of every write is retried when the race is opened again', async () => {
    const services = await createDraftServices();
    const { pressButton, recordAndStop, getPathname } = await pushCamera(services);
    services.keyValueStore.shouldFailWrite = () => true;
    await recordAndStop();
    await pressButton('Back');
    services.keyValueStore.shouldFailWrite = () => false;

    await pressButton(/, Draft, /);

    expect(getPathname()).toBe(REVIEW_PATH);
  });

  it('to write lets the user discard the recording after a confirmation', async () => {
    const { services, pressButton } = await renderFailedSave();

    await pressButton('Discard recording');
    await pressButton('Discard');

    expect(services.videoFiles.files.size).toBe(0);
    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  });
});

describe('re-recording', () => {
  const race = buildRaceRecord({ laneMarks: buildLaneMarks({ 3: 600 }) });

  it('returns to Review, with the race unchanged, on Cancel', async () => {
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

it('finds the video and its mark after an update has moved the video directory', async () => {
  const { services, pressStop, pressButton } = await renderRecording();
  await pressStop();
  act(() => router.setParams({ frame: '600' }));
  await screen.findByText('Frame 600');
  await pressButton(/^Lane 3,/);
  screen.unmount();
  services.videoFiles.directoryUri = 'file:///new-container/documents/videos/';
  const createPlayer = jest.spyOn(services.videoPlayer, 'createPlayer');

  await renderCamera(services, REVIEW_PATH);

  expect(await screen.findByRole('button', { name: 'Lane 3, 10.00' })).toBeEnabled();
  expect(createPlayer).toHaveBeenCalledWith(
    'file:///new-container/documents/videos/id-1.mp4',
    expect.anything(),
  );
});

import { Platform } from 'react-native';

import { nativeCamera, resetNativeCamera } from '../../../test/fakes/nativeCamera';
import { renderOpenDeviceCamera } from '../../../test/renderDeviceCamera';

jest.mock(
  'react-native-nitro-modules',
  () => jest.requireActual('../../../test/fakes/nativeCamera').nitroModulesMock,
);

beforeEach(resetNativeCamera);

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

/** Asks for a recording. The native recorder has not reported its start yet. */
async function requestRecording(fileUri = 'file:///documents/videos/a.mov') {
  const { getSession } = await renderOpenDeviceCamera();
  const onEnd = jest.fn();
  const starting = getSession().startRecording({ fileUri, maxSizeBytes: 300e6, onEnd });
  await flushPromises();
  const [nativeRecorder] = nativeCamera.recorders;
  if (!nativeRecorder) throw new Error('No native recorder was created');
  return { starting, nativeRecorder, onEnd };
}

async function startRecording() {
  const { starting, nativeRecorder, onEnd } = await requestRecording();
  nativeRecorder.emitStarted();
  return { recording: await starting, nativeRecorder, onEnd };
}

it('passes a decoded path and the size cap to the recorder', async () => {
  const { nativeRecorder } = await requestRecording('file:///Application%20Data/videos/a.mov');

  expect(nativeRecorder.settings).toEqual({ filePath: '/Application Data/videos/a.mov', maxFileSize: 300e6 });
});

it('does not resolve before recording has begun', async () => {
  const { starting } = await requestRecording();

  expect(await Promise.race([starting, flushPromises().then(() => 'pending')])).toBe('pending');
});

it('rejects when the recorder fails before it has begun', async () => {
  const { starting, nativeRecorder } = await requestRecording();

  nativeRecorder.emitError();

  await expect(starting).rejects.toThrow('Recording failed to start');
});

it('has a duration of 0 before the first frame', async () => {
  const { recording } = await startRecording();

  expect(recording.getDurationMs()).toBe(0);
});

it("converts the recorder's seconds to milliseconds", async () => {
  const { recording, nativeRecorder } = await startRecording();

  nativeRecorder.recordedDuration = 2.5;

  expect(recording.getDurationMs()).toBe(2500);
});

it('reports the end when the file is closed, not when stop resolves', async () => {
  const { recording, nativeRecorder, onEnd } = await startRecording();

  await recording.stop();
  expect(onEnd).not.toHaveBeenCalled();

  nativeRecorder.emitFinished('stopped');
  expect(onEnd.mock.calls).toEqual([['finished']]);
});

it('reports the size cap', async () => {
  const { nativeRecorder, onEnd } = await startRecording();

  nativeRecorder.emitFinished('max-file-size-reached');

  expect(onEnd.mock.calls).toEqual([['sizeLimit']]);
});

it('reports an interruption as an error on iOS and as a finish on Android', async () => {
  const { nativeRecorder, onEnd } = await startRecording();

  nativeRecorder.emitInterruption();

  expect(onEnd.mock.calls).toEqual([[Platform.select({ ios: 'error', android: 'finished' })]]);
});

it('passes on that only Android rejects a stop after the end', async () => {
  const { recording, nativeRecorder } = await startRecording();
  nativeRecorder.emitInterruption();

  const [{ status }] = await Promise.allSettled([recording.stop()]);

  expect(status).toBe(Platform.select({ ios: 'fulfilled', android: 'rejected' }));
});

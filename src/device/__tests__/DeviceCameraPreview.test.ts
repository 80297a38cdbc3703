import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Dimensions, Platform } from 'react-native';

import { nativeCamera, resetNativeCamera } from '../../../test/fakes/nativeCamera';
import { renderDeviceCamera, renderOpenDeviceCamera } from '../../../test/renderDeviceCamera';

jest.mock(
  'react-native-nitro-modules',
  () => jest.requireActual('../../../test/fakes/nativeCamera').nitroModulesMock,
);

function setScreenSize(width: number, height: number): void {
  const size = { width, height, scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

function setAppState(appState: AppStateStatus): Promise<void> {
  AppState.currentState = appState;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener(appState)));
}

const getVideoOptions = () => nativeCamera.connection?.outputs.flatMap(({ output }) => output.options ?? []);

beforeEach(() => {
  resetNativeCamera();
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'active';
  setScreenSize(390, 844);
});

describe('configuration', () => {
  it('asks for the rate first, then for no stabilisation', async () => {
    await renderDeviceCamera({ fps: 120 });

    expect(nativeCamera.connection?.constraints.slice(0, 3)).toEqual([
      { fps: 120 },
      { videoStabilizationMode: 'off' },
      { previewStabilizationMode: 'off' },
    ]);
  });

  it.each([true, false])('passes isAudioEnabled %s to the video output', async (isAudioEnabled) => {
    await renderDeviceCamera({ isAudioEnabled });

    expect(getVideoOptions()).toEqual([expect.objectContaining({ enableAudio: isAudioEnabled })]);
  });

  it('orients the video by the interface, which is unchanged when the phone tilts', async () => {
    await renderDeviceCamera();

    expect(nativeCamera.orientationSource).toBe('interface');
  });

  it('keeps the configuration through a render, since a change would end a recording', async () => {
    const { updateProps } = await renderOpenDeviceCamera();
    const { connection } = nativeCamera;

    await updateProps({ zoom: 2 });

    expect(nativeCamera.connection).toBe(connection);
  });

  it('writes no orientation to the outputs on a render with the same props', async () => {
    const { updateProps } = await renderOpenDeviceCamera();
    const outputs = nativeCamera.connection?.outputs.map(({ output }) => output) ?? [];
    for (const output of outputs) output.outputOrientation = undefined;

    await updateProps({});

    expect(outputs.map((output) => output.outputOrientation)).toEqual([undefined, undefined]);
  });

  it.each([
    ['a permission prompt', 'inactive', ['active'], Platform.OS === 'ios'],
    ['backgrounding', 'active', ['inactive', 'background', 'active'], Platform.OS === 'ios'],
    ['the notification shade', 'active', ['inactive', 'active'], false],
  ] as const)(
    'restarts the session after %s only if its orientation can be stale',
    async (_description, initialState, nextStates, expected) => {
      AppState.currentState = initialState;
      await renderOpenDeviceCamera();
      const { connection } = nativeCamera;

      for (const appState of nextStates) await setAppState(appState);

      expect(nativeCamera.connection !== connection).toBe(expected);
    },
  );

  it('releases the camera on unmount', async () => {
    const { unmount } = await renderOpenDeviceCamera();

    await act(async () => unmount());

    expect(nativeCamera).toMatchObject({ isOpen: false, connection: undefined });
  });
});

describe('status', () => {
  it.each([
    [[], 'starting'],
    [['started'], 'ready'],
    [['started', 'stopped'], 'starting'],
    [['started', 'interruptionStarted', 'stopped'], 'interrupted'],
    [['started', 'interruptionStarted', 'interruptionEnded'], 'ready'],
    [['started', 'stopped', 'interruptionStarted', 'started'], 'ready'],
    [['started', 'error', 'stopped'], 'failed'],
  ] as const)('after the events %j is %s', async (events, expected) => {
    const { emitEvent, getStatusKind } = await renderDeviceCamera();

    for (const event of events) await emitEvent(event);

    expect(getStatusKind()).toBe(expected);
  });

  it('is failed when the session cannot be configured', async () => {
    nativeCamera.hasDevice = false;

    expect((await renderDeviceCamera()).getStatusKind()).toBe('failed');
  });

  it('is ready after an audio change only once the new output is attached', async () => {
    const { updateProps, getStatusKind } = await renderOpenDeviceCamera();
    let finishConfiguration = () => {};
    nativeCamera.configurationGate = new Promise((resolve) => (finishConfiguration = resolve));

    await updateProps({ isAudioEnabled: false });
    expect(getStatusKind()).toBe('starting');

    await act(async () => finishConfiguration());
    expect(getStatusKind()).toBe('ready');
  });

  it('reports the rate that the session silently fell back to', async () => {
    nativeCamera.maxFps = 30;

    expect((await renderOpenDeviceCamera({ fps: 60 })).getSession().fps).toBe(30);
  });

  it("reports the video's size upright in portrait", async () => {
    expect((await renderOpenDeviceCamera()).getSession().frameSize).toEqual({ width: 1080, height: 1920 });
  });

  it("reports the output's resolution when it differs from the target", async () => {
    nativeCamera.videoResolution = { width: 640, height: 480 };

    expect((await renderOpenDeviceCamera()).getSession().frameSize).toEqual({ width: 480, height: 640 });
  });

  it.each([undefined, { width: 0, height: 0 }])(
    'is ready with the target resolution when the output reports %j',
    async (videoResolution) => {
      nativeCamera.videoResolution = videoResolution;

      expect((await renderOpenDeviceCamera()).getSession().frameSize).toEqual({ width: 1080, height: 1920 });
    },
  );

  it('reports the new size after a turn to landscape', async () => {
    const { getSession } = await renderOpenDeviceCamera();

    setScreenSize(844, 390);

    expect(getSession().frameSize).toEqual({ width: 1920, height: 1080 });
  });
});

describe('zoom and focus', () => {
  it('applies a carried-over zoom once the camera is open', async () => {
    await renderOpenDeviceCamera({ zoom: 2 });

    expect(nativeCamera.zoom).toBe(2);
  });

  it("limits the zoom to the camera's maximum", async () => {
    await renderOpenDeviceCamera({ zoom: 5 });

    expect(nativeCamera.zoom).toBe(4);
  });

  it('has the same zoom after the app returns from the background', async () => {
    const { emitEvent } = await renderOpenDeviceCamera({ zoom: 2 });

    await emitEvent('stopped');
    await emitEvent('started');

    expect(nativeCamera.zoom).toBe(2);
  });

  it('locks the focus on the tapped point, with no reset', async () => {
    const { getSession } = await renderOpenDeviceCamera();

    await getSession().focusAt({ x: 120, y: 300 });

    expect(nativeCamera.focusRequests).toEqual([
      { point: { x: 120, y: 300 }, options: { adaptiveness: 'locked', autoResetAfter: null } },
    ]);
  });
});

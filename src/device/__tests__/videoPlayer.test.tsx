import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDeviceVideoPlayer } from '../videoPlayer';

type EventListener = (payload: object) => void;

/** Records each property write and call on the native player, in order. */
function createNativePlayer() {
  const listenersByEvent = new Map<string, EventListener>();
  const calls: unknown[][] = [];
  const members = {
    duration: 13,
    currentTime: 10.2,
    play: () => calls.push(['play']),
    pause: () => calls.push(['pause']),
    release: () => calls.push(['release']),
    addListener(eventName: string, listener: EventListener) {
      listenersByEvent.set(eventName, listener);
      return { remove: () => listenersByEvent.delete(eventName) };
    },
  };
  const player = new Proxy(members, { set: (_, name, value) => calls.push([name, value]) > 0 });
  const emitEvent = (eventName: string, payload = {}) => listenersByEvent.get(eventName)?.(payload);
  return { members, player, calls, emitEvent };
}

const mockCreateVideoPlayer = jest.fn();
const mockVideoView = jest.fn((_props: object) => null);
jest.mock('expo-video', () => ({
  createVideoPlayer: (source: unknown) => mockCreateVideoPlayer(source),
  VideoView: (props: object) => mockVideoView(props),
}));

function openPlayer() {
  const native = createNativePlayer();
  mockCreateVideoPlayer.mockReturnValue(native.player);
  const listener = {
    onReady: jest.fn(),
    onDurationLoad: jest.fn(),
    onProgress: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
  };
  return { native, listener, player: createDeviceVideoPlayer().createPlayer('file:///race.mov', listener) };
}

it('declares the seek rule of its platform', () => {
  expect(createDeviceVideoPlayer().seekRule).toBe(
    Platform.select({ ios: 'containingFrame', android: 'nextFrame' }),
  );
});

it('opens the file without setting the rate, which would start playback on iOS', () => {
  const { native } = openPlayer();

  expect(mockCreateVideoPlayer).toHaveBeenLastCalledWith({ uri: 'file:///race.mov' });
  expect(native.calls).toEqual([]);
});

it('seeks with one write to currentTime', () => {
  const { native, player } = openPlayer();

  player.seekToTime(10.204);

  expect(native.calls).toEqual([['currentTime', 10.204]]);
});

it('reads the time from the native player', () => {
  expect(openPlayer().player.getTimeSeconds()).toBe(10.2);
});

it('sets the rate just before it plays, and asks for 30 reports in a real second', () => {
  const { native, player } = openPlayer();

  player.startPlayback({ speed: 0.25, isMuted: true });

  expect(native.calls).toEqual([
    ['muted', true],
    ['playbackRate', 0.25],
    ['play'],
    ['timeUpdateEventInterval', Platform.select({ ios: 1 / 120, android: 1 / 30 })],
  ]);
});

it('stops the reports on a pause', () => {
  const { native, player } = openPlayer();

  player.pausePlayback();

  expect(native.calls).toEqual([['pause'], ['timeUpdateEventInterval', 0]]);
});

it.each([true, false])('sets scrubbing mode to %s', (isScrubbing) => {
  const { native, player } = openPlayer();

  player.setScrubbing(isScrubbing);

  expect(native.calls).toEqual([['scrubbingModeOptions', { scrubbingModeEnabled: isScrubbing }]]);
});

it('reports ready once, although the status returns after each seek', () => {
  const { native, listener } = openPlayer();

  for (const status of ['loading', 'readyToPlay', 'loading', 'readyToPlay']) {
    native.emitEvent('statusChange', { status });
  }

  expect(listener.onReady.mock.calls).toEqual([[13]]);
});

it.each([NaN, -9.2e15])('reports the duration %d as unknown', (duration) => {
  const { native, listener } = openPlayer();
  native.members.duration = duration;

  native.emitEvent('statusChange', { status: 'readyToPlay' });

  expect(listener.onReady).toHaveBeenCalledWith(0);
});

it('reports a duration that loads after the ready status', () => {
  const { native, listener } = openPlayer();
  native.members.duration = 0;
  native.emitEvent('statusChange', { status: 'readyToPlay' });
  native.members.duration = 13;

  native.emitEvent('sourceLoad');

  expect(listener.onDurationLoad.mock.calls).toEqual([[13]]);
});

it.each([
  ['statusChange', { status: 'error' }, 'onError', []],
  ['timeUpdate', { currentTime: 4.5 }, 'onProgress', [4.5]],
  ['playToEnd', {}, 'onEnd', []],
] as const)('forwards %s %j to %s', (eventName, payload, callbackName, expectedArguments) => {
  const { native, listener } = openPlayer();

  native.emitEvent(eventName, payload);

  expect(listener[callbackName].mock.calls).toEqual([expectedArguments]);
});

it('releases the native player last', () => {
  const { native, player } = openPlayer();

  player.release();

  expect(native.calls.at(-1)).toEqual(['release']);
});

it('forwards no event after its release', () => {
  const { native, listener, player } = openPlayer();
  player.release();

  native.emitEvent('statusChange', { status: 'readyToPlay' });

  expect(listener.onReady).not.toHaveBeenCalled();
});

it('draws on a surface that can be zoomed, without system controls', () => {
  const { PictureView } = openPlayer().player;

  render(<PictureView />);

  expect(mockVideoView.mock.lastCall?.[0]).toMatchObject({
    surfaceType: 'textureView',
    nativeControls: false,
    allowsVideoFrameAnalysis: false,
  });
});

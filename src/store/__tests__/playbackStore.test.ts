import fc from 'fast-check';

import { buildFrameTable } from '../../../test/builders';
import type { FakePlayer } from '../../../test/fakes/fakeVideoPlayer';
import { openPlayback } from '../../../test/openPlayback';
import type { PlaybackStore } from '../playbackState';

const stepForward = (frameIndex: number) => frameIndex + 1;

beforeEach(() => jest.useFakeTimers());

describe.each(['containingFrame', 'nextFrame'] as const)('with a %s player', (seekRule) => {
  it('steps with exactly one seek', async () => {
    const { playback, player } = await openPlayback(seekRule, 600);

    playback.moveToFrame(stepForward);

    expect(player).toMatchObject({ seekCount: 1, shownFrameIndex: 601 });
  });

  it('seeks before it notifies a subscriber', async () => {
    const { playback, player } = await openPlayback(seekRule, 600);
    const shownIndexes: number[] = [];
    playback.subscribe(() => shownIndexes.push(player.shownFrameIndex));

    playback.moveToFrame(stepForward);

    expect(shownIndexes).toEqual([601]);
  });

  it('stays on the last frame without a seek', async () => {
    const { playback, player } = await openPlayback(seekRule, 779);

    playback.moveToFrame(stepForward);

    expect(player).toMatchObject({ seekCount: 0, shownFrameIndex: 779 });
  });

  it('steps from the frame that playback has reached', async () => {
    const { playback, player } = await openPlayback(seekRule, 100);
    playback.togglePlayback();
    player.advanceSilently(1.01);

    playback.moveToFrame(stepForward);

    expect(player).toMatchObject({ shownFrameIndex: 161, playback: undefined });
  });

  it('does not move back a frame on a pause straight after play', async () => {
    const { playback } = await openPlayback(seekRule, 600);
    playback.togglePlayback();

    expect(playback.pauseOnFrame().frameIndex).toBe(600);
  });

  it('ignores a progress report that arrives after a pause', async () => {
    const { playback, player } = await openPlayback(seekRule, 600);
    playback.togglePlayback();
    playback.togglePlayback();

    player.listener.onProgress(11);

    expect(playback.getState().frameIndex).toBe(600);
  });

  it('pauses on the last frame at the end of the clip', async () => {
    const { playback, player } = await openPlayback(seekRule, 700);
    playback.togglePlayback();

    player.advancePlayback(5);

    expect(playback.getState()).toMatchObject({ mode: 'paused', frameIndex: 779 });
  });

  it('plays from the first frame when it is on the last', async () => {
    const { playback, player } = await openPlayback(seekRule, 779);

    playback.togglePlayback();

    expect(player.shownFrameIndex).toBe(0);
  });

  it('returns the frame in the picture after any sequence of actions', async () => {
    type Action = (playback: PlaybackStore, player: FakePlayer, value: number) => void;
    const actions: Action[] = [
      (playback) => playback.togglePlayback(),
      (playback) => playback.toggleReplay(2),
      (playback) => playback.setSpeed(0.1),
      (playback) => playback.moveToFrame(stepForward),
      (playback) => playback.repeatStep(-1),
      (playback) => playback.endScrub(),
      (playback) => playback.redrawFrame(),
      (playback, _, value) => playback.moveToFrame(() => value),
      (playback, _, value) => playback.scrubToFrame(value),
      (playback, _, value) => playback.flingToFrame(value),
      (_, player, value) => player.advancePlayback(value / 200),
      (_, player, value) => player.advanceSilently(value / 8000),
      (_, __, value) => jest.advanceTimersByTime(value / 10),
    ];
    const table = buildFrameTable();
    const lateTable = { ...table, frameTicks: table.frameTicks.map((ticks) => ticks + 137) };
    const calls = fc.array(fc.tuple(fc.constantFrom(...actions), fc.nat(800)), {
      maxLength: 20,
      size: 'max',
    });

    const property = fc.asyncProperty(
      fc.constantFrom(table, lateTable),
      calls,
      async (frameTable, sequence) => {
        const { playback, player } = await openPlayback(seekRule, 0, frameTable);
        for (const [runAction, value] of sequence) runAction(playback, player, value);
        const { frameIndex } = playback.pauseOnFrame();
        jest.runAllTimers();
        expect(player).toMatchObject({
          shownFrameIndex: frameIndex,
          playback: undefined,
          isScrubbing: false,
        });
      },
    );
    await fc.assert(property, { seed: 612, numRuns: 300 });
  });
});

it('does not start playback when the speed changes while paused', async () => {
  const { playback, player } = await openPlayback('containingFrame');

  playback.setSpeed(0.5);

  expect(player.playback).toBeUndefined();
});

it.each([
  [1, false],
  [0.25, true],
] as const)('at speed %d plays with isMuted %s', async (speed, isMuted) => {
  const { playback, player } = await openPlayback('containingFrame');
  playback.togglePlayback();

  playback.setSpeed(speed);

  expect(player.playback).toEqual({ speed, isMuted });
});

it('does not reach a frame that the player duration hides', async () => {
  const { playback, player } = await openPlayback('containingFrame');
  player.listener.onReady(779 / 60);

  playback.moveToFrame(() => 779);

  expect(playback.getState().frameIndex).toBe(778);
});

it('leaves a last frame that a late duration excludes', async () => {
  const { playback, player } = await openPlayback('containingFrame', 779);

  player.listener.onDurationLoad(779 / 60);

  expect(playback.getState()).toMatchObject({ frameIndex: 778, lastFrameIndex: 778 });
  expect(player.shownFrameIndex).toBe(778);
});

it('shows the next frame when a step interrupts playback at the seek time of that frame', async () => {
  const { playback, player } = await openPlayback('nextFrame', 600);
  playback.togglePlayback();
  player.advanceSilently(1 / 60);

  playback.moveToFrame((frameIndex) => frameIndex + 1);

  expect([playback.getState().frameIndex, player.shownFrameIndex]).toEqual([601, 601]);
});

it('redraws through a neighbouring frame on a nextFrame player', async () => {
  const { playback, player } = await openPlayback('nextFrame', 600);

  playback.redrawFrame();

  expect(player).toMatchObject({ seekCount: 2, shownFrameIndex: 600 });
});

it('never uses the player after its release', async () => {
  const { playback, player } = await openPlayback('nextFrame', 600);
  playback.scrubToFrame(10);
  playback.scrubToFrame(20);
  playback.releasePlayer();

  jest.runAllTimers();
  playback.flingToFrame(30);
  playback.endScrub();
  playback.scrubToFrame(40);
  playback.repeatStep(1);
  playback.moveToFrame(stepForward);
  playback.togglePlayback();
  playback.setSpeed(0.5);
  playback.toggleReplay(5);
  playback.redrawFrame();
  playback.pauseOnFrame();

  expect(player).toMatchObject({ isReleased: true, seekCount: 1 });
});

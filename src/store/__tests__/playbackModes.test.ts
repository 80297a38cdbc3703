import { openPlayback } from '../../../test/openPlayback';
import type { PlaybackStore } from '../playbackState';

beforeEach(() => jest.useFakeTimers());

describe('a scrub', () => {
  async function scrubQuickly() {
    const opened = await openPlayback('containingFrame');
    for (let frameIndex = 1; frameIndex <= 50; frameIndex++) opened.playback.scrubToFrame(frameIndex);
    return opened;
  }

  it('sends only the first and the last of a burst of targets', async () => {
    const { player } = await scrubQuickly();

    jest.runAllTimers();

    expect(player).toMatchObject({ seekCount: 2, shownFrameIndex: 50 });
  });

  it('ends with an exact seek outside scrubbing mode', async () => {
    const { playback, player } = await scrubQuickly();

    playback.endScrub();

    expect(player).toMatchObject({ isScrubbing: false, shownFrameIndex: 50 });
  });

  it('ignores momentum that arrives after a mark has ended it', async () => {
    const { playback, player } = await scrubQuickly();
    playback.pauseOnFrame();

    playback.flingToFrame(55);
    jest.runAllTimers();

    expect(player.shownFrameIndex).toBe(50);
  });

  it('does not pause playback that began before its late end', async () => {
    const { playback } = await scrubQuickly();
    playback.togglePlayback();

    playback.endScrub();

    expect(playback.getState().mode).toBe('playing');
  });
});

describe('Instant replay', () => {
  async function startReplay(frameIndex = 612) {
    const opened = await openPlayback('containingFrame', frameIndex);
    opened.playback.toggleReplay(5);
    return opened;
  }

  it('plays from the replay duration before the playhead, at the current speed', async () => {
    const { playback, player } = await openPlayback('containingFrame', 612);
    playback.setSpeed(0.5);

    playback.toggleReplay(5);

    expect(player).toMatchObject({ shownFrameIndex: 312, playback: { speed: 0.5 } });
  });

  it.each([
    [612, 312],
    [779, 479],
  ])('loops from frame %i back to frame %i', async (endIndex, startIndex) => {
    const { player } = await startReplay(endIndex);

    player.advancePlayback(1);
    player.advancePlayback(4.1);

    expect(player).toMatchObject({ shownFrameIndex: startIndex, playback: { speed: 1 } });
  });

  it('does not seek again for a report from before its seek', async () => {
    const { player } = await startReplay();

    player.listener.onProgress(10.21);

    expect(player.seekCount).toBe(1);
  });

  it('loops over a range that is shorter than the interval between reports', async () => {
    const { player } = await startReplay(1);

    for (let reportIndex = 0; reportIndex < 4; reportIndex++) player.advancePlayback(1 / 30);

    expect(player.shownFrameIndex).toBe(0);
  });

  it('does not start on the first frame', async () => {
    const { player } = await startReplay(0);

    expect(player.playback).toBeUndefined();
  });

  it.each<[string, (playback: PlaybackStore) => void]>([
    ['a second tap', (playback) => playback.toggleReplay(5)],
    ['a pause', (playback) => playback.togglePlayback()],
    ['a step', (playback) => playback.moveToFrame((frameIndex) => frameIndex + 1)],
    ['a scrub', (playback) => playback.scrubToFrame(400)],
    ['a mark', (playback) => playback.pauseOnFrame()],
  ])('ends on %s', async (_, runAction) => {
    const { playback, player } = await startReplay();

    runAction(playback);

    expect([playback.getState().replayRange, player.playback]).toEqual([undefined, undefined]);
  });
});

import { createStore } from 'zustand/vanilla';

import { clampNumber } from '@/logic/clamp';
import { getFramePosition, getLastFrameIndex } from '@/logic/frameTable';
import {
  findFrameIndexAtPlayerTime,
  findLastPlayableFrameIndex,
  findReplayStartIndex,
} from '@/logic/playerTime';
import type { FrameTable } from '@/logic/types';
import type { VideoPlayerService } from '@/services/videoPlayer';

import { createFrameSeeker } from './frameSeeker';
import type { PlaybackSpeed, PlaybackState, PlaybackStore } from './playbackState';

/** After a replay seeks to its start, this many progress reports may still carry a time past its end. */
const MAX_STALE_REPORT_COUNT = 3;

export function createPlaybackStore(
  service: VideoPlayerService,
  uri: string,
  table: FrameTable,
  initialFrameIndex: number,
): PlaybackStore {
  const { setState, ...store } = createStore<PlaybackState>(() => ({
    status: 'loading',
    mode: 'paused',
    frameIndex: Math.min(initialFrameIndex, getLastFrameIndex(table)),
    lastFrameIndex: getLastFrameIndex(table),
    speed: 1,
  }));
  const { getState } = store;
  const player = service.createPlayer(uri, {
    onReady: handleReady,
    onDurationLoad: requireReady(handleDurationLoad),
    onProgress: handleProgress,
    onEnd: handleEnd,
    onError: () => setState({ status: 'failed', mode: 'paused', replayRange: undefined }),
  });
  const seeker = createFrameSeeker(player, table, service.seekRule);
  /** A `nextFrame` seek leaves the player's time just before this frame, although the frame is displayed. */
  let playbackStartIndex = 0;
  let staleReportAllowance = 0;

  const clampToClip = (frameIndex: number) => clampNumber(frameIndex, 0, getState().lastFrameIndex);
  const clampToPlayback = (frameIndex: number) => clampToClip(Math.max(frameIndex, playbackStartIndex));
  const isPlayerScrubbing = () => getState().mode === 'scrubbing' || getState().mode === 'stepping';

  function requireReady<Args extends unknown[]>(action: (...args: Args) => void) {
    return (...args: Args) => {
      if (getState().status === 'ready') action(...args);
    };
  }

  /** Takes the player out of playback or scrubbing, and returns the frame that it has reached. */
  function stopPlayer(): number {
    const { mode, frameIndex } = getState();
    if (isPlayerScrubbing()) player.setScrubbing(false);
    if (mode !== 'playing') return frameIndex;
    player.pausePlayback();
    const reachedIndex = clampToPlayback(seeker.readFrameIndex());
    // Playback can stop on the very millisecond that the next seek targets, with another frame in the picture.
    seeker.forceDecode(reachedIndex);
    return reachedIndex;
  }

  // The seek precedes the state change, so that the decoder does not wait for a render.
  function showFrame(frameIndex: number): void {
    seeker.seekToFrame(frameIndex);
    setState({ mode: 'paused', frameIndex, replayRange: undefined });
  }

  // A stopped player can be a frame away from its reported time, and iOS drops a scrubbing seek that repeats
  // an earlier target. The picture is only certain after a seek outside both modes.
  function moveToFrame(getTargetIndex: (frameIndex: number) => number): void {
    const { mode, frameIndex } = getState();
    const targetIndex = clampToClip(getTargetIndex(stopPlayer()));
    if (mode !== 'paused' || targetIndex !== frameIndex) showFrame(targetIndex);
  }

  const pause = requireReady(() => moveToFrame((frameIndex) => frameIndex));

  /** Slow motion is muted. */
  function runPlayer(speed: PlaybackSpeed): void {
    player.startPlayback({ speed, isMuted: speed !== 1 });
  }

  function playFromFrame(frameIndex: number, replayRange?: PlaybackState['replayRange']): void {
    const { mode, frameIndex: previousIndex, speed } = getState();
    if (mode !== 'paused' || frameIndex !== previousIndex) seeker.seekToFrame(frameIndex);
    playbackStartIndex = frameIndex;
    staleReportAllowance = MAX_STALE_REPORT_COUNT;
    setState({ mode: 'playing', frameIndex, replayRange });
    runPlayer(speed);
  }

  function togglePlayback(): void {
    if (getState().mode === 'playing') return pause();
    const frameIndex = stopPlayer();
    playFromFrame(frameIndex === getState().lastFrameIndex ? 0 : frameIndex);
  }

  function toggleReplay(replaySeconds: number): void {
    if (getState().replayRange) return pause();
    const endIndex = stopPlayer();
    const startIndex = findReplayStartIndex(table, endIndex, replaySeconds);
    if (startIndex === endIndex) showFrame(endIndex);
    else playFromFrame(startIndex, { startIndex, endIndex });
  }

  function scrubPlayer(mode: 'scrubbing' | 'stepping', requestedIndex: number): void {
    const frameIndex = clampToClip(requestedIndex);
    if (getState().mode !== mode) {
      stopPlayer();
      player.setScrubbing(true);
    } else if (frameIndex === getState().frameIndex) {
      return;
    }
    seeker.seekToFrameThrottled(frameIndex);
    setState({ mode, frameIndex, replayRange: undefined });
  }

  function redrawFrame(): void {
    const { mode, frameIndex } = getState();
    if (mode === 'paused') seeker.forceDecode(frameIndex);
  }

  function handleReady(durationSeconds: number): void {
    const lastFrameIndex = findLastPlayableFrameIndex(table, durationSeconds);
    const frameIndex = Math.min(getState().frameIndex, lastFrameIndex);
    seeker.seekToFrame(frameIndex);
    setState({ status: 'ready', frameIndex, lastFrameIndex });
  }

  function handleDurationLoad(durationSeconds: number): void {
    const lastFrameIndex = findLastPlayableFrameIndex(table, durationSeconds);
    if (getState().frameIndex > lastFrameIndex) moveToFrame(() => lastFrameIndex);
    setState({ lastFrameIndex });
  }

  function handleProgress(timeSeconds: number): void {
    const { mode, replayRange } = getState();
    if (mode !== 'playing') return;
    const frameIndex = clampToPlayback(findFrameIndexAtPlayerTime(table, timeSeconds));
    if (!replayRange || frameIndex < replayRange.endIndex) {
      staleReportAllowance = 0;
      setState({ frameIndex });
    } else if (staleReportAllowance > 0) {
      staleReportAllowance -= 1;
    } else {
      playFromFrame(replayRange.startIndex, replayRange);
    }
  }

  function handleEnd(): void {
    const { mode, replayRange, lastFrameIndex } = getState();
    if (mode !== 'playing') return;
    if (replayRange) playFromFrame(replayRange.startIndex, replayRange);
    else moveToFrame(() => lastFrameIndex);
  }

  return {
    ...store,
    table,
    PictureView: player.PictureView,
    pauseOnFrame() {
      pause();
      return getFramePosition(table, getState().frameIndex);
    },
    moveToFrame: requireReady(moveToFrame),
    redrawFrame: requireReady(redrawFrame),
    togglePlayback: requireReady(togglePlayback),
    toggleReplay: requireReady(toggleReplay),
    setSpeed(speed) {
      setState({ speed });
      if (getState().mode === 'playing') runPlayer(speed);
    },
    scrubToFrame: requireReady((frameIndex) => scrubPlayer('scrubbing', frameIndex)),
    flingToFrame(frameIndex) {
      if (getState().mode === 'scrubbing') scrubPlayer('scrubbing', frameIndex);
    },
    repeatStep: requireReady((direction) => scrubPlayer('stepping', getState().frameIndex + direction)),
    endScrub() {
      if (isPlayerScrubbing()) pause();
    },
    releasePlayer() {
      seeker.cancelPendingSeek();
      setState({ status: 'released', mode: 'paused', replayRange: undefined });
      player.release();
    },
  };
}

import { createVideoPlayer, type VideoPlayer as ExpoVideoPlayer, VideoView } from 'expo-video';
import { Platform, StyleSheet } from 'react-native';

import type { VideoPlayer, VideoPlayerListener, VideoPlayerService } from '@/services/videoPlayer';

const PROGRESS_INTERVAL_SECONDS = 1 / 30;

/** AVPlayer measures the interval on the video's timeline, so slow motion would report less often. */
function getProgressIntervalSeconds(speed: number): number {
  return Platform.OS === 'ios' ? PROGRESS_INTERVAL_SECONDS * speed : PROGRESS_INTERVAL_SECONDS;
}

/** Returns a function that removes the listeners. */
function subscribeToPlayer(player: ExpoVideoPlayer, listener: VideoPlayerListener): () => void {
  let hasLoaded = false;
  const getDurationSeconds = () => (Number.isFinite(player.duration) ? Math.max(player.duration, 0) : 0);

  // The status returns to `readyToPlay` after every seek that buffers.
  function handleStatus(status: ExpoVideoPlayer['status']): void {
    if (status === 'error') listener.onError();
    if (status !== 'readyToPlay' || hasLoaded) return;
    hasLoaded = true;
    listener.onReady(getDurationSeconds());
  }

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => handleStatus(status)),
    player.addListener('sourceLoad', () => {
      if (hasLoaded) listener.onDurationLoad(getDurationSeconds());
    }),
    player.addListener('timeUpdate', ({ currentTime }) => listener.onProgress(currentTime)),
    player.addListener('playToEnd', () => listener.onEnd()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function createPlayer(uri: string, listener: VideoPlayerListener): VideoPlayer {
  const player = createVideoPlayer({ uri });
  const unsubscribe = subscribeToPlayer(player, listener);

  return {
    // Android does not scale or clip its default surface with the parent view, which zooming needs.
    PictureView: () => (
      <VideoView
        player={player}
        surfaceType="textureView"
        contentFit="contain"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        style={styles.picture}
      />
    ),
    getTimeSeconds: () => player.currentTime,
    // `seekBy` is inexact, whereas `currentTime` seeks with zero tolerance.
    seekToTime(timeSeconds) {
      player.currentTime = timeSeconds;
    },
    // Setting `playbackRate` starts playback on iOS, so it is set here only.
    startPlayback({ speed, isMuted }) {
      player.muted = isMuted;
      player.playbackRate = speed;
      player.play();
      player.timeUpdateEventInterval = getProgressIntervalSeconds(speed);
    },
    pausePlayback() {
      player.pause();
      player.timeUpdateEventInterval = 0;
    },
    setScrubbing(isScrubbing) {
      player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
    },
    release() {
      unsubscribe();
      player.timeUpdateEventInterval = 0;
      player.release();
    },
  };
}

export function createDeviceVideoPlayer(): VideoPlayerService {
  return { seekRule: Platform.OS === 'android' ? 'nextFrame' : 'containingFrame', createPlayer };
}

const styles = StyleSheet.create({ picture: { width: '100%', height: '100%' } });

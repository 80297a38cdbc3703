import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { findAdjacentMarker, type Marker } from '@/logic/markers';
import type { PlaybackStore } from '@/store/playbackState';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { RADIUS } from '@/theme/metrics';

import { StepButton } from './StepButton';

interface TransportProps {
  playback: PlaybackStore;
  markers: readonly Marker[];
}

export function TransportControls({ playback, markers, isCompact }: TransportProps & { isCompact: boolean }) {
  const styles = useStyles();
  const size = isCompact ? 52 : 60;
  return (
    <View style={styles.row}>
      <JumpButton playback={playback} markers={markers} direction={-1} />
      <StepButton playback={playback} direction={-1} height={size - 4} />
      <PlayButton playback={playback} size={size} />
      <StepButton playback={playback} direction={1} height={size - 4} />
      <JumpButton playback={playback} markers={markers} direction={1} />
    </View>
  );
}

function PlayButton({ playback, size }: { playback: PlaybackStore; size: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onAccent } = useColors();
  const isPlaying = useStore(playback, ({ mode }) => mode === 'playing');
  const Icon = isPlaying ? Pause : Play;
  return (
    <Touchable
      aria-label={t(isPlaying ? 'review.pause' : 'review.play')}
      onPress={() => playback.togglePlayback()}
      testID="toggle-playback"
      style={[styles.playButton, { width: size, height: size }]}
    >
      <Icon size={24} color={onAccent} fill={onAccent} />
    </Touchable>
  );
}

function JumpButton({ playback, markers, direction }: TransportProps & { direction: 1 | -1 }) {
  const { t } = useTranslation();
  const findTarget = (frameIndex: number) => findAdjacentMarker(markers, frameIndex, direction);
  const hasTarget = useStore(playback, ({ frameIndex }) => findTarget(frameIndex) !== undefined);
  const isNext = direction === 1;
  return (
    <IconButton
      icon={isNext ? SkipForward : SkipBack}
      label={t(isNext ? 'review.nextMark' : 'review.previousMark')}
      variant="plain"
      disabled={!hasTarget}
      onPress={() => playback.moveToFrame((frameIndex) => findTarget(frameIndex)?.frameIndex ?? frameIndex)}
      testID={isNext ? 'next-mark' : 'previous-mark'}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  playButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentFill,
  },
}));

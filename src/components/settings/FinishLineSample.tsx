import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { FinishLineOverlay } from '@/components/FinishLineOverlay';
import { RADIUS } from '@/theme/metrics';

import { SCENE_HEIGHT, SprintScene } from './SprintScene';

/** The line as Camera and Review draw it, down the centre of a drawn finish. */
export function FinishLineSample({ widthPx }: { widthPx: number }) {
  const segment = useDerivedValue(() => ({ start: { x: 0, y: 0 }, end: { x: 0, y: SCENE_HEIGHT } }));
  return (
    <View aria-hidden style={styles.sample}>
      <SprintScene />
      <View style={styles.rightHalf}>
        <FinishLineOverlay segment={segment} widthPx={widthPx} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sample: { height: SCENE_HEIGHT, borderRadius: RADIUS.field, overflow: 'hidden' },
  rightHalf: { position: 'absolute', top: 0, right: 0, bottom: 0, left: '50%' },
});

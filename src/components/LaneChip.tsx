import { StyleSheet, View } from 'react-native';

import { getLaneColor } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { AppText } from './AppText';

export function LaneChip({ lane }: { lane: number }) {
  return (
    <View style={[styles.chip, { backgroundColor: getLaneColor(lane) }]}>
      <AppText variant="numberSmall" color="onAccent" maxFontSizeMultiplier={1.3} style={styles.number}>
        {lane}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.chip },
  number: { fontSize: 16, lineHeight: 20 },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/ColorSchemeContext';
import { MAX_CONTENT_WIDTH } from '@/theme/metrics';

import { TrackBackdrop } from './TrackBackdrop';

/** The backdrop, the safe area on all four edges, and a centred column. Children add their own padding. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <TrackBackdrop />
      <SafeAreaView style={styles.safeArea}>
        <View style={styles.column}>{children}</View>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  safeArea: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));

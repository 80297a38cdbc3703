import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/ColorSchemeContext';
import { MAX_CONTENT_WIDTH } from '@/theme/metrics';

import { TrackBackdrop } from './TrackBackdrop';

interface ScreenProps {
  /** Shrinks the column to the space above the keyboard. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

/** The backdrop, the safe area on all four edges, and a centred column. Children add their own padding. */
export function Screen({ avoidsKeyboard = false, children }: ScreenProps) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <TrackBackdrop />
      <SafeAreaView style={styles.safeArea}>
        <KeyboardAvoidingView enabled={avoidsKeyboard} behavior="padding" style={styles.column}>
          {children}
        </KeyboardAvoidingView>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  safeArea: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsWindowShort } from '@/hooks/useIsWindowShort';
import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';

interface StateMessageProps {
  /** An `IconMedallion` or a drawing. */
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** An empty, denied or failed state that fills the remaining space. */
export function StateMessage({ illustration, title, message, children }: StateMessageProps) {
  const isWindowShort = useIsWindowShort();
  return (
    <ScrollView contentContainerStyle={[styles.content, isWindowShort && styles.sideBySide]}>
      {illustration}
      <View style={styles.body}>
        <AppText variant="title" role="heading" style={styles.centered}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.centered}>
          {message}
        </AppText>
        <View style={styles.actions}>{children}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: SPACING.xl },
  sideBySide: { flexDirection: 'row', gap: SPACING.xxl, paddingVertical: SPACING.sm },
  body: { flexShrink: 1, width: '100%', maxWidth: 360, gap: SPACING.sm },
  centered: { textAlign: 'center' },
  actions: { alignSelf: 'center', minWidth: 208, maxWidth: '100%', gap: SPACING.sm, marginTop: SPACING.md },
});

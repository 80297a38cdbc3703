import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/ColorSchemeContext';
import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string }) {
  const colors = useColors();
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <CircleAlert size={16} color={colors.danger} />
      <AppText variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
});

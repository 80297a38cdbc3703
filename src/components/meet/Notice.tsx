import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { applyOpacity, type ColorName } from '@/theme/colors';
import { useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

interface NoticeProps {
  icon: LucideIcon;
  /** `danger` is announced as an alert. */
  color: ColorName;
  title?: string;
  message: string;
  testID?: string;
}

export function Notice({ icon: Icon, color, title, message, testID }: NoticeProps) {
  const tint = useColors()[color];
  return (
    <View
      accessible
      role={color === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      testID={testID}
      style={[
        styles.notice,
        { backgroundColor: applyOpacity(tint, 0.1), borderColor: applyOpacity(tint, 0.4) },
      ]}
    >
      <Icon size={18} color={tint} />
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText variant="captionStrong" numberOfLines={1} ellipsizeMode="middle">
            {title}
          </AppText>
        )}
        <AppText variant="caption">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.field },
  texts: { flex: 1, gap: 2 },
});

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorName } from '@/theme/colors';
import { useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

interface IconMedallionProps {
  icon: LucideIcon;
  color?: ColorName;
  iconSize?: number;
}

/** An icon inside two rings. It illustrates a state or a dialog. */
export function IconMedallion({ icon: Icon, color = 'accentText', iconSize = 34 }: IconMedallionProps) {
  const tint = useColors()[color];
  return (
    <View aria-hidden style={[styles.ring, { borderColor: applyOpacity(tint, 0.16) }]}>
      <View
        style={[
          styles.ring,
          {
            padding: iconSize * 0.6,
            borderColor: applyOpacity(tint, 0.4),
            backgroundColor: applyOpacity(tint, 0.1),
          },
        ]}
      >
        <Icon size={iconSize} color={tint} strokeWidth={1.75} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', padding: SPACING.sm, borderWidth: 1, borderRadius: RADIUS.pill },
});

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { useColors } from '@/theme/ColorSchemeContext';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ToolButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  isActive?: boolean;
}

/** An icon above its label. Several share a row. */
export function ToolButton({ icon: Icon, label, isActive, style, ...touchableProps }: ToolButtonProps) {
  const colors = useColors();
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, style]}>
      <Icon size={22} color={isActive ? colors.accentText : colors.textPrimary} />
      <AppText
        variant="small"
        color={isActive ? 'accentText' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});

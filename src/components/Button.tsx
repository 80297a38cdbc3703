import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'accentFill', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'textPrimary' },
  danger: { background: 'danger', foreground: 'background' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isCompact?: boolean;
  /** Shows a spinner instead of the leading icon. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isCompact,
  isBusy,
  style,
  ...touchableProps
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[background] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        Icon && <Icon size={20} color={colors[foreground]} />
      )}
      <AppText variant={isCompact ? 'captionStrong' : 'bodyStrong'} color={foreground} style={styles.label}>
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon size={18} color={colors[foreground]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1, textAlign: 'center' },
});

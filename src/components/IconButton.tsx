import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { type ColorName, PALETTES, VIDEO_COLORS } from '@/theme/colors';
import { useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  /** `overlay` lies on video, and is dark in both schemes. */
  variant?: 'raised' | 'plain' | 'overlay';
  color?: ColorName;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'raised',
  color = 'textPrimary',
  style,
  ...touchableProps
}: IconButtonProps) {
  const themeColors = useColors();
  const colors = variant === 'overlay' ? PALETTES.dark : themeColors;
  const backgroundColor = {
    raised: colors.surfaceRaised,
    plain: undefined,
    overlay: VIDEO_COLORS.controlBackground,
  }[variant];
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, { backgroundColor }, style]}>
      <Icon size={22} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/ColorSchemeContext';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'textPrimary', style, ...textProps }: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}

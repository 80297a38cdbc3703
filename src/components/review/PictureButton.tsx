import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { PALETTES, VIDEO_COLORS } from '@/theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

interface PictureButtonProps extends Pick<TouchableProps, 'onPress' | 'testID'> {
  /** Read by screen readers. */
  label: string;
  content: LucideIcon | string;
  isActive?: boolean;
}

/** A full touch target around a smaller pill, so that it hides little of the picture. */
export function PictureButton({ label, content: Content, isActive, ...touchableProps }: PictureButtonProps) {
  const color = isActive ? PALETTES.dark.accentText : PALETTES.dark.textPrimary;
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.target}>
      <View style={styles.pill}>
        {typeof Content === 'string' ? (
          <AppText variant="numberSmall" maxFontSizeMultiplier={1.2} style={{ color }}>
            {Content}
          </AppText>
        ) : (
          <Content size={18} color={color} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  pill: {
    minWidth: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 9,
    borderRadius: RADIUS.pill,
    backgroundColor: VIDEO_COLORS.controlBackground,
  },
});

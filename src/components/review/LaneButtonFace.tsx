import Check from 'lucide-react-native/icons/check';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { type ColorName, getLaneColor } from '@/theme/colors';
import { ColorSchemeContext, useColors } from '@/theme/ColorSchemeContext';
import { SPACING } from '@/theme/metrics';

/** `narrow` has no room for the name, and `medium` has room for a first name. */
export type LaneButtonSize = 'narrow' | 'medium' | 'wide';

/** The length of `59.99`, which is all that fits a narrow button. */
const MAX_SHORT_VALUE_LENGTH = 5;
/** The length of `1:05.05`, which is all that fits beside the number on a medium button. */
const MAX_INLINE_VALUE_LENGTH = 7;
const MIN_NAME_WORD_LENGTH = 3;
const MAX_FONT_SCALE = 1.15;

interface LaneButtonFaceProps {
  lane: number;
  name: string;
  /** The time or the lane's status. Empty for an unmarked lane. */
  valueText: string;
  size: LaneButtonSize;
  /** The button is filled with the lane's colour. */
  isFilled: boolean;
}

/** Keeps a name such as "Team A" or "St Mary's" whole, because its first word does not identify it. */
function getFirstName(name: string): string {
  const [firstWord = '', secondWord = ''] = name.split(' ');
  return Math.min(firstWord.length, secondWord.length) >= MIN_NAME_WORD_LENGTH ? firstWord : name;
}

/** In the light scheme a lane colour is too pale for text, so it is the fill behind the number. */
function LaneNumber({ lane, isFilled }: Pick<LaneButtonFaceProps, 'lane' | 'isFilled'>) {
  const isDark = use(ColorSchemeContext) === 'dark';
  const laneColor = getLaneColor(lane);
  const coloredStyle = isDark ? { color: laneColor } : [styles.numberChip, { backgroundColor: laneColor }];
  return (
    <AppText variant="number" color="onAccent" maxFontSizeMultiplier={1} style={!isFilled && coloredStyle}>
      {lane}
    </AppText>
  );
}

export function LaneButtonFace({ lane, name, valueText, size, isFilled }: LaneButtonFaceProps) {
  const colors = useColors();
  const color: ColorName = isFilled ? 'onAccent' : 'textPrimary';
  const isWide = size === 'wide';
  const isShortValue = valueText.length <= MAX_SHORT_VALUE_LENGTH;

  const value = valueText !== '' && (
    <AppText
      variant="numberSmall"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={isWide ? MAX_FONT_SCALE : 1}
      style={!isWide && (size === 'narrow' || !isShortValue) && styles.smallValue}
    >
      {isWide ? valueText : valueText.replaceAll(' ', '')}
    </AppText>
  );
  if (size === 'narrow') {
    return (
      <View style={styles.column}>
        <LaneNumber lane={lane} isFilled={isFilled} />
        {isShortValue ? value : <Check size={16} color={colors[color]} />}
      </View>
    );
  }

  const nameLabel = (
    <AppText
      variant="small"
      color={valueText === '' ? 'textSecondary' : color}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.name}
    >
      {isWide ? name : getFirstName(name)}
    </AppText>
  );
  const isValueInline = isWide || valueText.length <= MAX_INLINE_VALUE_LENGTH;
  return (
    <>
      <View style={styles.row}>
        <LaneNumber lane={lane} isFilled={isFilled} />
        {isValueInline ? value : nameLabel}
      </View>
      {isValueInline ? nameLabel : value}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.xs / 2 },
  column: { alignItems: 'center' },
  numberChip: {
    width: 18,
    overflow: 'hidden',
    borderRadius: 6,
    fontSize: 15,
    lineHeight: 22,
    textAlign: 'center',
  },
  name: { flexShrink: 1, textAlign: 'left' },
  smallValue: { fontSize: 12, lineHeight: 16, letterSpacing: -0.3 },
});

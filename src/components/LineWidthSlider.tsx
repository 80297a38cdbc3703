import Slider from '@react-native-community/slider';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { LINE_WIDTH_RANGE } from '@/logic/constants';
import { useColors } from '@/theme/ColorSchemeContext';
import { TOUCH_TARGET_SIZE } from '@/theme/metrics';

interface LineWidthSliderProps {
  /** Read by screen readers. */
  label: string;
  widthPx: number;
  onChange(widthPx: number): void;
  onChangeEnd?(widthPx: number): void;
  style?: StyleProp<ViewStyle>;
}

export function LineWidthSlider({ label, widthPx, onChange, onChangeEnd, style }: LineWidthSliderProps) {
  const colors = useColors();
  return (
    <Slider
      testID="line-width"
      accessibilityLabel={label}
      minimumValue={LINE_WIDTH_RANGE.min}
      maximumValue={LINE_WIDTH_RANGE.max}
      step={1}
      value={widthPx}
      onValueChange={onChange}
      onSlidingComplete={onChangeEnd}
      tapToSeek
      minimumTrackTintColor={colors.accentFill}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.textPrimary}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET_SIZE } });

import { View } from 'react-native';

import { createThemedStyles } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  isDisabled?: boolean;
  testID?: string;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            disabled={segment.isDisabled}
            testID={segment.testID}
            onPress={() => onChange(segment.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="numberSmall"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  segment: { flex: 1, height: TOUCH_TARGET_SIZE, padding: SPACING.xs },
  pill: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  selectedPill: { backgroundColor: colors.accentFill },
}));

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { SectionLabel } from '@/components/SectionLabel';
import { Stepper } from '@/components/Stepper';
import { BareTextInput } from '@/components/TextField';
import { LANE_RANGE } from '@/logic/constants';
import { parseLaneCount } from '@/logic/raceForm';
import { TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { FONT_FAMILIES, TEXT_STYLES } from '@/theme/typography';

interface LaneCountFieldProps {
  laneCount: number;
  onChange(laneCount: number): void;
  onFocus(field: TextInput | null): void;
}

export function LaneCountField({ laneCount, onChange, onFocus }: LaneCountFieldProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  // The field may be blank while the user replaces the digit; the count keeps its last value.
  const [isBlank, setIsBlank] = useState(false);

  function handleCountChange(count: number | undefined) {
    setIsBlank(count === undefined);
    if (count !== undefined) onChange(count);
  }

  return (
    <View style={styles.row}>
      <SectionLabel>{t('setup.lanes')}</SectionLabel>
      <Stepper label={t('setup.laneCount')} value={laneCount} range={LANE_RANGE} onChange={handleCountChange}>
        <BareTextInput
          ref={inputRef}
          testID="lane-count"
          aria-label={t('setup.laneCount')}
          value={isBlank ? '' : String(laneCount)}
          onChangeText={(text) => handleCountChange(parseLaneCount(text))}
          onFocus={() => onFocus(inputRef.current)}
          onBlur={() => setIsBlank(false)}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          style={styles.input}
        />
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  input: {
    width: TOUCH_TARGET_SIZE,
    textAlign: 'center',
    fontFamily: FONT_FAMILIES.numberStrong,
    fontSize: TEXT_STYLES.number.fontSize,
  },
});

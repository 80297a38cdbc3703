import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Range } from '@/logic/constants';
import { SPACING } from '@/theme/metrics';

import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the value in the buttons' accessibility labels. */
  label: string;
  value: number;
  range: Range;
  onChange(value: number): void;
  /** Displays the value between the buttons. */
  children: ReactNode;
}

export function Stepper({ label, value, range, onChange, children }: StepperProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        disabled={value <= range.min}
        onPress={() => onChange(value - 1)}
      />
      {children}
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        disabled={value >= range.max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs } });

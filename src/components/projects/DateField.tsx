import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SectionLabel } from '@/components/SectionLabel';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { useSetting } from '@/hooks/useSetting';
import { formatDate } from '@/i18n/dates';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { MonthCalendar } from './MonthCalendar';

/** Every date is a local `YYYY-MM-DD`. */
interface DateFieldProps {
  date: string;
  today: string;
  onChange(date: string): void;
}

export function DateField({ date, today, onChange }: DateFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const dateText = formatDate(date, useSetting('language'), 'long');
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function openCalendar() {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  }

  function selectDate(selectedDate: string) {
    onChange(selectedDate);
    setIsCalendarOpen(false);
  }

  return (
    <View>
      <SectionLabel role="none">{t('projects.form.date')}</SectionLabel>
      <Touchable
        aria-label={`${t('projects.form.date')}, ${dateText}`}
        onPress={openCalendar}
        style={styles.field}
        testID="project-date"
      >
        <AppText style={styles.date}>{dateText}</AppText>
        <CalendarDays size={20} color={colors.accentText} />
      </Touchable>
      <Sheet
        isOpen={isCalendarOpen}
        title={t('projects.calendar.title')}
        onClose={() => setIsCalendarOpen(false)}
      >
        <MonthCalendar selectedDate={date} onSelect={selectDate} />
        <Button
          label={t('projects.calendar.today')}
          variant="secondary"
          onPress={() => selectDate(today)}
          testID="select-today"
        />
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  date: { flex: 1 },
}));

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ComponentProps, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type CalendarProps, LocaleConfig } from 'react-native-calendars';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { useSetting } from '@/hooks/useSetting';
import { formatDate, getLocaleData } from '@/i18n/dates';
import type { Language } from '@/logic/types';
import { createThemedStyles } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

const HEADER_HEIGHT = 80;
const MAX_WEEK_COUNT = 6;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthCalendarProps {
  selectedDate: string;
  onSelect(date: string): void;
}

/** The library announces each change of month to screen readers, with the names of its default locale. */
function setCalendarLocale(language: Language): void {
  const localeData = getLocaleData(language);
  LocaleConfig.locales[language] = {
    monthNames: localeData.months(),
    monthNamesShort: localeData.monthsShort(),
    dayNames: localeData.weekdays(),
    dayNamesShort: localeData.weekdaysShort(),
  };
  LocaleConfig.defaultLocale = language;
}

/** The library's own header and days have English accessibility labels and 32 dp targets, so both are replaced. */
export function MonthCalendar({ selectedDate, onSelect }: MonthCalendarProps) {
  const styles = useStyles();
  const language = useSetting('language');
  useEffect(() => setCalendarLocale(language), [language]);
  return (
    <Calendar
      current={selectedDate}
      markedDates={{ [selectedDate]: { selected: true } }}
      onDayPress={({ dateString }) => onSelect(dateString)}
      firstDay={getLocaleData(language).firstDayOfWeek()}
      hideExtraDays
      customHeader={MonthHeader}
      dayComponent={DayButton}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  );
}

interface MonthHeaderProps {
  month: Pick<Date, 'getMonth' | 'getFullYear'>;
  addMonth(monthCount: number): void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const localeData = getLocaleData(useSetting('language'));
  const weekdayNames = localeData.weekdaysMin();
  const firstDayIndex = localeData.firstDayOfWeek();
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('projects.calendar.previousMonth')}
          onPress={() => addMonth(-1)}
          testID="previous-month"
        />
        <AppText variant="bodyStrong" role="heading" maxFontSizeMultiplier={1.3} style={styles.column}>
          {`${localeData.months()[month.getMonth()]} ${month.getFullYear()}`}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('projects.calendar.nextMonth')}
          onPress={() => addMonth(1)}
          testID="next-month"
        />
      </View>
      <View aria-hidden style={styles.row}>
        {[...weekdayNames.slice(firstDayIndex), ...weekdayNames.slice(0, firstDayIndex)].map((name) => (
          <AppText
            key={name}
            variant="small"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {name}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function DayButton({
  date,
  state,
  marking,
  onPress,
}: ComponentProps<NonNullable<CalendarProps['dayComponent']>>) {
  const styles = useStyles();
  const language = useSetting('language');
  if (!date) return null;
  const isSelected = marking?.selected === true;
  return (
    <Touchable
      aria-label={formatDate(date.dateString, language, 'long')}
      aria-selected={isSelected}
      onPress={() => onPress?.(date)}
      style={styles.day}
      testID={`calendar-day-${date.dateString}`}
    >
      <View style={[styles.circle, state === 'today' && styles.today, isSelected && styles.selected]}>
        <AppText
          variant="numberSmall"
          color={isSelected ? 'onAccent' : 'textPrimary'}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // One height for every month keeps the arrows under the thumb.
  calendar: { height: HEADER_HEIGHT + MAX_WEEK_COUNT * TOUCH_TARGET_SIZE, paddingLeft: 0, paddingRight: 0 },
  header: { height: HEADER_HEIGHT, gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1, textAlign: 'center' },
  day: { height: TOUCH_TARGET_SIZE, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: { borderColor: colors.accentText, borderWidth: 1 },
  selected: { backgroundColor: colors.accentFill },
}));

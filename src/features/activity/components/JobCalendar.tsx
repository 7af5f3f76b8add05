import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { getMonthOfDate, type CalendarDate } from '../../../shared/domain/calendar';
import type { JobDay } from '../../../shared/infrastructure/api/generated';
import { Text } from '../../../shared/ui/components/Text';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { listCalendarCells } from '../domain/listCalendarCells';
import { CalendarDay } from './CalendarDay';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
const CELL_CLASS = 'w-[14.28%]';
/** Below this window width, seven 44-point days fit only if the card extends into the gutters. */
const MIN_INSET_WIDTH = 360;

interface JobCalendarProps {
  days: JobDay[];
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function JobCalendar({ days, selectedDate, onSelect }: JobCalendarProps): ReactElement {
  const { t } = useTranslation('activity');
  const today = useToday();
  const insetClass = useWindowDimensions().width < MIN_INSET_WIDTH ? '-mx-4' : 'px-1';

  return (
    <View
      role="radiogroup"
      aria-label={t('calendar')}
      className={`flex-row flex-wrap rounded-2xl border border-border bg-card py-1.5 ${insetClass}`}
    >
      {WEEKDAYS.map(weekday => (
        <Text
          key={weekday}
          aria-hidden
          size="caption"
          weight="medium"
          color="muted-foreground"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className={`py-1.5 text-center ${CELL_CLASS}`}
        >
          {t(`weekdays.${weekday}`)}
        </Text>
      ))}
      {listCalendarCells(getMonthOfDate(selectedDate)).map((date, index) => (
        <View key={date ?? index} className={CELL_CLASS}>
          {date && (
            <CalendarDay
              date={date}
              jobCount={days.find(day => day.date === date)?.jobCount ?? 0}
              isSelected={date === selectedDate}
              isFuture={date > today}
              onPress={() => onSelect(date)}
            />
          )}
        </View>
      ))}
    </View>
  );
}

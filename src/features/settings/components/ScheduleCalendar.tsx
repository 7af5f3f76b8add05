import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMonthOfDate, type CalendarDate } from '../../../shared/domain/calendar';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { SchedulePreview } from '../../../shared/infrastructure/api/generated';
import { Card } from '../../../shared/ui/components/Card';
import { Text } from '../../../shared/ui/components/Text';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { QueryPlaceholder } from '../../../shared/ui/states/QueryPlaceholder';
import { formatWeekday, listWeeks } from '../domain/monthGrid';
import { useSchedulePreviewQuery, type Schedule } from '../hooks/queries';

const REMINDER_CLASS = 'bg-accent';
const DUE_DATE_CLASS = 'border-destructive';

function DayCell({
  date,
  preview,
}: {
  date: CalendarDate;
  preview: SchedulePreview;
}): ReactElement {
  const { formatDate } = useFormatters();
  const isReminderDay = preview.reminderDates.includes(date);
  const isDueDay = date === preview.dueDate;
  const colorClass = `${isReminderDay ? REMINDER_CLASS : ''} ${isDueDay ? DUE_DATE_CLASS : 'border-transparent'}`;

  return (
    <View className="flex-1 items-center">
      <View className={`h-8 w-8 items-center justify-center rounded-full border-2 ${colorClass}`}>
        <Text
          weight={isReminderDay || isDueDay ? 'bold' : 'regular'}
          color={isReminderDay ? 'accent-foreground' : 'foreground'}
          maxFontSizeMultiplier={1.2}
        >
          {getMonthOfDate(date) === preview.month ? formatDate(date, 'day') : ''}
        </Text>
      </View>
    </View>
  );
}

function MonthGrid({ preview }: { preview: SchedulePreview }): ReactElement {
  const { i18n } = useTranslation();
  const weeks = listWeeks(preview.month);

  return (
    <View aria-hidden className="gap-0.5">
      <View className="flex-row">
        {weeks[0]?.map(date => (
          <Text key={date} size="caption" color="muted-foreground" className="flex-1 text-center">
            {formatWeekday(date, i18n.language)}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} className="flex-row">
          {week.map(date => (
            <DayCell key={date} date={date} preview={preview} />
          ))}
        </View>
      ))}
    </View>
  );
}

function LegendRow({ markerClass, label }: { markerClass: string; label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <View className={`h-4 w-4 rounded-full ${markerClass}`} />
      <Text size="detail" color="muted-foreground" className="flex-1">
        {label}
      </Text>
    </View>
  );
}

/** The server's dates for `schedule` in the first month that it affects, with a legend as text. */
export function ScheduleCalendar({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation('settings');
  const { formatDate, formatList } = useFormatters();
  const currentMonth = useCurrentMonth();
  const query = useSchedulePreviewQuery(schedule);
  const preview = query.data;
  if (!preview) {
    return <QueryPlaceholder query={query} skeleton={{ rowCount: 4 }} />;
  }

  const days = formatList(preview.reminderDates.map(date => formatDate(date, 'day')));
  return (
    <Card>
      <Text size="row" weight="bold">
        {formatDate(preview.month, 'monthYear')}
      </Text>
      {preview.month > currentMonth && (
        <Text size="detail" color="muted-foreground">
          {t('reminders.keepsDueDate', { month: formatDate(currentMonth, 'month') })}
        </Text>
      )}
      <MonthGrid preview={preview} />
      <View className="gap-1">
        <LegendRow
          markerClass={`border-2 ${DUE_DATE_CLASS}`}
          label={t('reminders.dueOn', { date: formatDate(preview.dueDate, 'dayMonth') })}
        />
        <LegendRow markerClass={REMINDER_CLASS} label={t('reminders.sentOn', { days })} />
      </View>
    </Card>
  );
}

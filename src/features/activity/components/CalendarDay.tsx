import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { CalendarDate } from '../../../shared/domain/calendar';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { Text } from '../../../shared/ui/components/Text';
import { JOBS } from '../../caretaker';

interface CalendarDayProps {
  date: CalendarDate;
  jobCount: number;
  isSelected: boolean;
  isFuture: boolean;
  onPress: () => void;
}

/** Shows one dot per job, filled for each that was done. */
export function CalendarDay({
  date,
  jobCount,
  isSelected,
  isFuture,
  onPress,
}: CalendarDayProps): ReactElement {
  const { t } = useTranslation('activity');
  const { formatDate } = useFormatters();
  const borderClass = isSelected ? 'border-primary' : 'border-transparent';
  const surfaceClass = jobCount > 0 ? 'bg-success-surface' : 'bg-card';

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('daySummary', {
        date: formatDate(date, 'dayMonth'),
        jobCount,
        totalCount: JOBS.length,
      })}
      disabled={isFuture}
      onPress={() => onPress()}
      className="p-0.5 active:opacity-60"
    >
      <View
        className={`min-h-11 items-center gap-1 rounded-xl border-2 py-1.5 ${borderClass} ${surfaceClass}`}
      >
        <Text
          weight={isFuture ? 'regular' : 'bold'}
          color={isFuture ? 'muted-foreground' : 'foreground'}
          maxFontSizeMultiplier={1.4}
        >
          {formatDate(date, 'day')}
        </Text>
        {!isFuture && (
          <View className="flex-row gap-px">
            {JOBS.map((job, index) => (
              <View
                key={job}
                className={`h-1 w-1 rounded-full ${index < jobCount ? 'bg-success' : 'bg-muted-foreground opacity-25'}`}
              />
            ))}
          </View>
        )}
      </View>
    </Pressable>
  );
}

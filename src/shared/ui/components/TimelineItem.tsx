import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { getCalendarDate, getYear, type Instant } from '../../domain/calendar';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../hooks/useToday';
import { Text } from './Text';

interface TimelineItemProps {
  at: Instant;
  title: string;
  isLast: boolean;
  children?: ReactNode;
}

export function TimelineItem({ at, title, isLast, children }: TimelineItemProps): ReactElement {
  const { formatDate, formatTime } = useFormatters();
  const date = getCalendarDate(at);
  const isCurrentYear = getYear(date) === getYear(useToday());

  return (
    <View accessible className="flex-row gap-2.5">
      <View className="min-w-8 items-center">
        <Text size="row" weight="bold">
          {formatDate(date, 'day')}
        </Text>
        <Text size="caption" color="muted-foreground" className="text-center">
          {formatDate(date, 'shortMonth')}
          {isCurrentYear ? '' : `\n${getYear(date)}`}
        </Text>
      </View>
      <View className="items-center gap-1.5 pt-1.5">
        <View className="h-2.5 w-2.5 rounded-full bg-primary" />
        {!isLast && <View className="-mb-3 w-0.5 flex-1 bg-border" />}
      </View>
      <View className="flex-1 gap-0.5 rounded-xl border border-border bg-card px-3.5 py-3">
        <Text weight="medium">{title}</Text>
        {children}
        <Text size="caption" color="muted-foreground">
          {formatTime(at)}
        </Text>
      </View>
    </View>
  );
}

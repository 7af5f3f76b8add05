import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDependencies } from '../../application/AppDependencies';
import {
  getCalendarDate,
  getMonthOfDate,
  type CalendarDate,
  type Month,
} from '../../domain/calendar';

const POLL_INTERVAL_MS = 60_000;

function subscribeToTime(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

export function useToday(): CalendarDate {
  const { clock } = useDependencies();
  return useSyncExternalStore(subscribeToTime, () => getCalendarDate(clock.getNow()));
}

export function useCurrentMonth(): Month {
  return getMonthOfDate(useToday());
}

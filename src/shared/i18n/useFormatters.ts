import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addMonths,
  formatCalendarValue,
  formatTimeOfDay,
  type CalendarDate,
  type DateFormat,
  type Instant,
  type Month,
} from '../domain/calendar';

interface Formatters {
  formatDate: (value: CalendarDate | Month, format?: DateFormat) => string;
  formatTime: (instant: Instant) => string;
  formatList: (items: string[]) => string;
  /** `November and December`, or a count and a range for a long list. `months` must be sorted. */
  formatMonths: (months: Month[]) => string;
  /** `Block A` for `A`. A longer name, such as `Tower 2`, is shown as it is. */
  formatBlockName: (name: string) => string;
}

const MAX_LISTED_MONTHS = 3;
const MAX_BLOCK_CODE_LENGTH = 2;

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { language } = i18n;

  return useMemo(() => {
    function formatDate(value: string, format: DateFormat = 'dayMonthYear'): string {
      return formatCalendarValue(value, format, language);
    }

    function formatTime(instant: Instant): string {
      return formatTimeOfDay(instant, language);
    }

    function formatList(items: string[]): string {
      const leadingItems = items.slice(0, -1).join(', ');
      const lastItem = items.at(-1) ?? '';
      return leadingItems ? t('list', { leadingItems, lastItem }) : lastItem;
    }

    function formatMonths(months: Month[]): string {
      const [firstMonth = '', lastMonth = ''] = [months[0], months.at(-1)];
      if (months.length > MAX_LISTED_MONTHS) {
        return t('monthRange', {
          monthCount: months.length,
          firstMonth: formatDate(firstMonth, 'shortMonthYear'),
          lastMonth: formatDate(lastMonth, 'shortMonthYear'),
        });
      }
      const format = lastMonth >= addMonths(firstMonth, 12) ? 'shortMonthYear' : 'month';
      return formatList(months.map(month => formatDate(month, format)));
    }

    function formatBlockName(name: string): string {
      return name.length <= MAX_BLOCK_CODE_LENGTH ? t('blockName', { name }) : name;
    }

    return { formatDate, formatTime, formatList, formatMonths, formatBlockName };
  }, [t, language]);
}

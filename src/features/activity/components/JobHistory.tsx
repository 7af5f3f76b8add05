import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMonthOfDate, type CalendarDate } from '../../../shared/domain/calendar';
import { Notice } from '../../../shared/ui/components/Notice';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { useJobDaysQuery } from '../hooks/queries';
import { DayJobs } from './DayJobs';
import { JobCalendar } from './JobCalendar';

interface JobHistoryProps {
  date: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

/** The calendar of the month of `date`, above the jobs of that day. */
export function JobHistory({ date, onSelectDate }: JobHistoryProps): ReactElement {
  const { t } = useTranslation('activity');
  const query = useJobDaysQuery(getMonthOfDate(date));

  return (
    <QueryBoundary query={query} skeleton={{ hasSummary: true }}>
      {days => (
        <ScrollContent canRefresh>
          {days.length === 0 && <Notice icon={Info} message={t('noJobs')} />}
          <JobCalendar days={days} selectedDate={date} onSelect={onSelectDate} />
          <DayJobs date={date} />
        </ScrollContent>
      )}
    </QueryBoundary>
  );
}

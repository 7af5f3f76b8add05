import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFirstDate, getMonthOfDate, type Month } from '../../../shared/domain/calendar';
import { FilterChips } from '../../../shared/ui/components/FilterChips';
import { MonthSelector } from '../../../shared/ui/components/MonthSelector';
import { Notice } from '../../../shared/ui/components/Notice';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { DayJobs } from '../components/DayJobs';
import { JobCalendar } from '../components/JobCalendar';
import { VisitorList } from '../components/VisitorList';
import { useJobDaysQuery } from '../hooks/queries';

const VIEWS = ['jobs', 'visitors'] as const;

export function CaretakerActivityScreen(): ReactElement {
  const { t } = useTranslation(['activity', 'caretaker']);
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('jobs');
  const [date, setDate] = useState(today);
  const month = getMonthOfDate(date);
  const daysQuery = useJobDaysQuery(month);

  function selectMonth(nextMonth: Month): void {
    setDate(nextMonth === getMonthOfDate(today) ? today : getFirstDate(nextMonth));
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          action={view === 'jobs' && <MonthSelector value={month} onChange={selectMonth} />}
        />
      }
    >
      <FilterChips
        label={t('title')}
        options={VIEWS.map(value => ({ value, label: t(`caretaker:home.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'visitors' ? (
        <VisitorList scope="building" />
      ) : (
        <QueryBoundary query={daysQuery} skeleton={{ hasSummary: true }}>
          {days => (
            <ScrollContent canRefresh>
              {days.length === 0 && <Notice icon={Info} message={t('noJobs')} />}
              <JobCalendar days={days} selectedDate={date} onSelect={setDate} />
              <DayJobs date={date} />
            </ScrollContent>
          )}
        </QueryBoundary>
      )}
    </Screen>
  );
}

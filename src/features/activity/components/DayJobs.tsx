import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type CalendarDate } from '../../../shared/domain/calendar';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { CaretakerJob, JobTick } from '../../../shared/infrastructure/api/generated';
import { RowGroup } from '../../../shared/ui/components/Card';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Section } from '../../../shared/ui/components/Section';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { QueryPlaceholder } from '../../../shared/ui/states/QueryPlaceholder';
import { JOB_ILLUSTRATIONS, JOBS } from '../../caretaker';
import { useJobTicksQuery } from '../hooks/queries';
import { IllustrationTile } from './IllustrationTile';

function JobRow({ job, ticks }: { job: CaretakerJob; ticks: JobTick[] }): ReactElement {
  const { t } = useTranslation(['activity', 'caretaker']);
  const { formatTime } = useFormatters();

  return (
    <ListRow
      title={t(`caretaker:jobs.names.${job}`)}
      subtitle={ticks.map(tick => joinDetails(tick.byUserName, formatTime(tick.at))).join('\n')}
      leading={<IllustrationTile illustration={JOB_ILLUSTRATIONS[job]} />}
      trailing={
        ticks.length > 0 ? (
          <StatusChip tone="success" icon={Check} label={t('done')} />
        ) : (
          <StatusChip tone="neutral" icon={Minus} label={t('notMarked')} />
        )
      }
    />
  );
}

export function DayJobs({ date }: { date: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isToday = useToday() === date;
  const query = useJobTicksQuery(date);
  const ticks = query.data;

  return (
    <Section title={isToday ? t('todayWithDate', { date: formatDate(date) }) : formatDate(date)}>
      {ticks ? (
        <RowGroup>
          {JOBS.map(job => (
            <JobRow key={job} job={job} ticks={ticks.filter(tick => tick.job === job)} />
          ))}
        </RowGroup>
      ) : (
        <QueryPlaceholder query={query} skeleton={{ rowCount: JOBS.length }} />
      )}
    </Section>
  );
}

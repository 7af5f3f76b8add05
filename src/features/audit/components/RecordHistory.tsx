import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../shared/ui/components/Section';
import { LoadMoreButton } from '../../../shared/ui/states/LoadMoreButton';
import { QueryPlaceholder } from '../../../shared/ui/states/QueryPlaceholder';
import { useAuditEntriesQuery } from '../hooks/queries';
import { AuditTimelineItem } from './AuditTimelineItem';

/** The dated timeline of who added, changed or deleted a record. Only admins can load it. */
export function RecordHistory({ entityId }: { entityId: string }): ReactElement {
  const { t } = useTranslation('audit');
  const query = useAuditEntriesQuery({ entityId });

  return (
    <Section title={t('history')}>
      {query.data?.map((entry, index, entries) => (
        <AuditTimelineItem key={entry.id} entry={entry} isLast={index === entries.length - 1} />
      )) ?? <QueryPlaceholder query={query} skeleton={{ rowCount: 1 }} />}
      <LoadMoreButton query={query} />
    </Section>
  );
}

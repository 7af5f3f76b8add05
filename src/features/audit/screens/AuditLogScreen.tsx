import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuditGroup } from '../../../shared/infrastructure/api/generated';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { NoResultsState } from '../../../shared/ui/states/NoResultsState';
import { AuditFilters } from '../components/AuditFilters';
import { AuditGroupItem } from '../components/AuditGroupItem';
import { AuditTimeline } from '../components/AuditTimeline';
import { AuditTimelineItem } from '../components/AuditTimelineItem';
import { useAuditGroupsQuery, type AuditFilter } from '../hooks/queries';

function renderGroup(group: AuditGroup, isLast: boolean): ReactElement {
  return group.entryCount > 1 ? (
    <AuditGroupItem group={group} isLast={isLast} />
  ) : (
    <AuditTimelineItem shouldNameRecord entry={group.newestEntry} isLast={isLast} />
  );
}

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation('audit');
  const [filter, setFilter] = useState<AuditFilter>({});
  const query = useAuditGroupsQuery(filter);

  return (
    <Screen header={<ScreenHeader title={t('log.title')} subtitle={t('log.subtitle')} />}>
      <AuditFilters filter={filter} onChange={setFilter} />
      <AuditTimeline
        query={query}
        getId={group => group.newestEntry.id}
        renderItem={renderGroup}
        emptyState={<NoResultsState onClearFilters={() => setFilter({})} />}
      />
    </Screen>
  );
}

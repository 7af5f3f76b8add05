import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuditGroup } from '../../../shared/infrastructure/api/generated';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { AuditTimeline } from '../components/AuditTimeline';
import { AuditTimelineItem } from '../components/AuditTimelineItem';
import { useAuditEntriesQuery } from '../hooks/queries';
import { useActorName } from '../hooks/useActorName';

export function AuditGroupScreen({
  route,
}: StaticScreenProps<{ group: AuditGroup }>): ReactElement {
  const { t } = useTranslation('audit');
  const { newestEntry, oldestEntryId, entryCount } = route.params.group;
  const { id, entity, action, byUser } = newestEntry;
  const subtitle = t(`group.${action}`, { name: useActorName(newestEntry), entryCount });
  const query = useAuditEntriesQuery({
    entity,
    byUser: byUser ?? undefined,
    minId: oldestEntryId,
    maxId: id,
  });

  return (
    <Screen header={<ScreenHeader title={t('log.title')} subtitle={subtitle} />}>
      <AuditTimeline
        query={query}
        getId={entry => entry.id}
        renderItem={(entry, isLast) => (
          <AuditTimelineItem shouldNameRecord entry={entry} isLast={isLast} />
        )}
      />
    </Screen>
  );
}

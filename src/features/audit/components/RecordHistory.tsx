import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuditEntry, AuditSnapshot } from '../../../shared/infrastructure/api/generated';
import { Section } from '../../../shared/ui/components/Section';
import { Text } from '../../../shared/ui/components/Text';
import { TimelineItem } from '../../../shared/ui/components/TimelineItem';
import { LoadMoreButton } from '../../../shared/ui/states/LoadMoreButton';
import { QueryPlaceholder } from '../../../shared/ui/states/QueryPlaceholder';
import { useRecordHistoryQuery } from '../hooks/useRecordHistoryQuery';
import { FieldChange } from './FieldChange';

/** How to display one key of an audit snapshot. */
export interface AuditedField {
  key: string;
  label: string;
  formatValue: (value: string | number | boolean) => string;
}

interface RecordHistoryProps {
  entityId: string;
  /** The first field summarizes the entry that created the record. */
  fields: [AuditedField, ...AuditedField[]];
}

function EntryDetails({
  entry,
  fields,
}: { entry: AuditEntry } & Pick<RecordHistoryProps, 'fields'>): ReactElement {
  const { t } = useTranslation('audit');
  const { action, before, after } = entry;

  function formatField(field: AuditedField, snapshot: AuditSnapshot | null): string {
    const value = snapshot?.[field.key] ?? null;
    return value === null ? t('emptyValue') : field.formatValue(value);
  }

  if (action !== 'update') {
    return (
      <Text color="muted-foreground">
        {after?.deletionReason ?? formatField(fields[0], after ?? before)}
      </Text>
    );
  }

  return (
    <>
      {fields
        .filter(({ key }) => before?.[key] !== after?.[key])
        .map(field => (
          <FieldChange
            key={field.key}
            label={field.label}
            oldValue={formatField(field, before)}
            newValue={formatField(field, after)}
          />
        ))}
    </>
  );
}

/** The dated timeline of who added, changed or deleted a record. Only admins can load it. */
export function RecordHistory({ entityId, fields }: RecordHistoryProps): ReactElement {
  const { t } = useTranslation('audit');
  const query = useRecordHistoryQuery(entityId);

  function formatTitle({ action, byUser, byUserName }: AuditEntry): string {
    const fallbackName = byUser ? t('unnamedUser') : t('system');
    return t(`actions.${action}`, { name: byUserName ?? fallbackName });
  }

  return (
    <Section title={t('history')}>
      {query.data?.map((entry, index, entries) => (
        <TimelineItem
          key={entry.id}
          at={entry.at}
          title={formatTitle(entry)}
          isLast={index === entries.length - 1}
        >
          <EntryDetails entry={entry} fields={fields} />
        </TimelineItem>
      )) ?? <QueryPlaceholder query={query} skeleton={{ rowCount: 1 }} />}
      <LoadMoreButton query={query} />
    </Section>
  );
}

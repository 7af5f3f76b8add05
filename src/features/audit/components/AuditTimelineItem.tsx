import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { AuditEntry } from '../../../shared/infrastructure/api/generated';
import { RowGroup } from '../../../shared/ui/components/Card';
import { Text } from '../../../shared/ui/components/Text';
import { TimelineItem } from '../../../shared/ui/components/TimelineItem';
import { AttachmentRow } from '../../files';
import { FIELD_TYPES, listChangedKeys, listSummaryKeys } from '../domain/auditedFields';
import { describeAction } from '../domain/describeAction';
import { useActorName } from '../hooks/useActorName';
import { useFieldText } from '../hooks/useFieldText';
import { FieldChange } from './FieldChange';

interface AuditTimelineItemProps {
  entry: AuditEntry;
  isLast: boolean;
  /** Says which record the entry is about, which one record's history does not need. */
  shouldNameRecord?: boolean;
}

export function AuditTimelineItem({
  entry,
  isLast,
  shouldNameRecord,
}: AuditTimelineItemProps): ReactElement {
  const { t } = useTranslation('audit');
  const { formatList } = useFormatters();
  const name = useActorName(entry);
  const getFieldText = useFieldText();
  const { action, before, after } = entry;
  const summary = joinDetails(
    ...listSummaryKeys(entry).map(key => getFieldText(key, after ?? before)),
  );
  const { verb, subjects, isSingleField } = describeAction(entry);
  const subject = formatList(subjects.map(key => t(`subjects.${key}`)));
  const actionText = t(`actions.${verb}`, { name, subject });
  const recordName = joinDetails(t(`entities.${entry.entity}`), entry.flatLabel, entry.memberName);
  const changedKeys = listChangedKeys(entry).filter(key => key !== 'waived');
  const previousFileId = changedKeys.includes('fileId') ? before?.fileId : null;

  return (
    <TimelineItem at={entry.at} title={shouldNameRecord ? recordName : actionText} isLast={isLast}>
      {shouldNameRecord && <Text>{actionText}</Text>}
      {summary !== '' && (shouldNameRecord || action !== 'update') && (
        <Text color="muted-foreground">{summary}</Text>
      )}
      {after?.deletionReason ? <Text color="muted-foreground">{after.deletionReason}</Text> : null}
      {changedKeys.map(key => (
        <FieldChange
          key={key}
          isLabelHidden={isSingleField}
          label={
            entry.entity === 'income' && key === 'category' ? t('incomeSource') : t(`fields.${key}`)
          }
          oldValue={getFieldText(key, before)}
          newValue={
            FIELD_TYPES[key] === 'file' && before?.[key] && after?.[key]
              ? t('replaced')
              : getFieldText(key, after)
          }
        />
      ))}
      {typeof previousFileId === 'string' && (
        <View className="pt-2">
          <RowGroup>
            <AttachmentRow fileId={previousFileId} title={t('previousBill')} />
          </RowGroup>
        </View>
      )}
    </TimelineItem>
  );
}

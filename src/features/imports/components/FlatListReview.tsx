import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterChips } from '../../../shared/ui/components/FilterChips';
import { Text } from '../../../shared/ui/components/Text';
import { CardList } from '../../../shared/ui/layout/CardList';
import { ROW_STATUSES } from '../domain/flatListRows';
import type { FlatListDraft } from '../hooks/useFlatListDraft';
import { FlatListItem } from './FlatListItem';
import { FlatRowSheet } from './FlatRowSheet';
import { UnreadSheetsNotice } from './UnreadSheetsNotice';

interface FlatListReviewProps {
  draft: FlatListDraft;
  /** Displayed above the new flats. */
  newFlatFields?: ReactNode;
}

function getHintKey({
  rows,
  canMarkOwnFlat,
}: FlatListDraft): 'noRows' | 'upToDate' | 'ownFlatHint' | 'reviewHint' {
  if (rows.every(row => row.status === 'unchanged')) {
    return rows.length === 0 ? 'noRows' : 'upToDate';
  }
  return canMarkOwnFlat ? 'ownFlatHint' : 'reviewHint';
}

export function FlatListReview({ draft, newFlatFields }: FlatListReviewProps): ReactElement {
  const { t } = useTranslation('imports');
  const [selectedStatus, setSelectedStatus] = useState(ROW_STATUSES[0]);
  const groups = ROW_STATUSES.map(status => ({
    status,
    rows: draft.rows.filter(row => row.status === status),
  })).filter(({ rows }) => rows.length > 0);
  const group = groups.find(({ status }) => status === selectedStatus) ?? groups[0];

  const header = (
    <View className="gap-2 pb-3">
      <Text color="muted-foreground">{t(`flats.${getHintKey(draft)}`)}</Text>
      {draft.unreadColumns.length > 0 && (
        <Text color="muted-foreground" numberOfLines={3}>
          {t('flats.unreadColumns', { names: draft.unreadColumns.join(', ') })}
        </Text>
      )}
      <UnreadSheetsNotice names={draft.unreadSheets} />
      {group?.status === 'new' && newFlatFields}
    </View>
  );

  return (
    <>
      <FilterChips
        label={t('flats.title')}
        options={groups.map(({ status, rows }) => ({
          value: status,
          label: `${t(`flats.statuses.${status}`)} ${rows.length}`,
        }))}
        value={group?.status}
        onChange={setSelectedStatus}
      />
      <CardList
        header={header}
        items={group?.rows ?? []}
        getKey={row => String(row.rowNumber)}
        renderRow={row => (
          <FlatListItem
            row={row}
            isOwnFlat={draft.isOwnFlat(row)}
            onPress={() => draft.setEditedRow(row)}
          />
        )}
      />
      {draft.editedRow && <FlatRowSheet draft={draft} row={draft.editedRow} />}
    </>
  );
}

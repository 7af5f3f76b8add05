import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { ErrorCode } from '../../infrastructure/api/generated';
import { Button } from '../components/Button';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { StatusChip, type StatusChipProps } from '../components/StatusChip';
import { CardList } from './CardList';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

export interface BulkResultRow {
  id: string;
  title: string;
  subtitle: string;
  errorCode?: ErrorCode;
}

interface BulkResultsScreenProps {
  title: string;
  /** Says what to do about the failures. */
  advice: string;
  rows: BulkResultRow[];
  /** These three replace the defaults for an action that "saved" does not describe. */
  summary?: string;
  savedStatus?: StatusChipProps;
  failedStatus?: StatusChipProps;
  onDone: () => void;
}

/** The partial failure of a bulk action: the refused items with their reasons, then the others. */
export function BulkResultsScreen({
  title,
  advice,
  rows,
  summary,
  savedStatus,
  failedStatus,
  onDone,
}: BulkResultsScreenProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const failedRows = rows.filter(row => row.errorCode);
  const savedRows = rows.filter(row => !row.errorCode);

  function renderRow(row: BulkResultRow): ReactElement {
    return row.errorCode ? (
      <ListRow
        title={row.title}
        subtitle={getErrorMessage({ code: row.errorCode })}
        trailing={
          <StatusChip tone="destructive" icon={X} label={t('bulk.failed')} {...failedStatus} />
        }
      />
    ) : (
      <ListRow
        title={row.title}
        subtitle={row.subtitle}
        trailing={
          <StatusChip tone="success" icon={Check} label={t('bulk.saved')} {...savedStatus} />
        }
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={<Button label={t('done')} onPress={onDone} />}
    >
      <CardList
        items={[...failedRows, ...savedRows]}
        getKey={row => row.id}
        renderRow={renderRow}
        header={
          <View className="pb-3">
            <Notice
              tone="warning"
              icon={TriangleAlert}
              title={
                summary ??
                t('bulk.summary', { savedCount: savedRows.length, totalCount: rows.length })
              }
              message={advice}
            />
          </View>
        }
      />
    </Screen>
  );
}

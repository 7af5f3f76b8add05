import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { formatAmount } from '../../../shared/domain/money';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { IncomeEntry } from '../../../shared/infrastructure/api/generated';
import { DeleteRecordButton } from '../../../shared/ui/components/DeleteRecordButton';
import { RecordScreen } from '../../../shared/ui/layout/RecordScreen';
import { RecordHistory } from '../../audit';
import { IncomeSummaryCard } from '../components/IncomeSummaryCard';
import { useIncomeEntryQuery } from '../hooks/queries';

function DeleteIncomeButton({ entry }: { entry: IncomeEntry }): ReactElement {
  const { t } = useTranslation('income');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const { id, amount, version } = entry;

  return (
    <DeleteRecordButton
      event="incomeChanged"
      sendRequest={headers =>
        api.deleteIncomeEntry({ query, headers, path: { id }, body: { version } })
      }
      label={t('delete.action')}
      confirmation={{
        title: t('delete.title'),
        message: t('delete.message', { amount: formatAmount(amount) }),
      }}
      successMessage={t('delete.done')}
    />
  );
}

export function IncomeEntryScreen({ route }: StaticScreenProps<{ entryId: string }>): ReactElement {
  const { t } = useTranslation('income');
  const navigation = useNavigation();
  const query = useIncomeEntryQuery(route.params.entryId);

  return (
    <RecordScreen
      title={t('entry')}
      query={query}
      editLabel={t('edit')}
      canEdit={!query.data?.deleted}
      onEdit={entry => navigation.navigate('IncomeForm', { entry })}
    >
      {entry => (
        <>
          <IncomeSummaryCard entry={entry} />
          <RecordHistory entityId={entry.id} />
          {!entry.deleted && <DeleteIncomeButton entry={entry} />}
        </>
      )}
    </RecordScreen>
  );
}

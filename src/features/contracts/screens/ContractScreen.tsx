import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Contract } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { DeleteRecordButton } from '../../../shared/ui/components/DeleteRecordButton';
import { RecordScreen } from '../../../shared/ui/layout/RecordScreen';
import { RecordHistory } from '../../audit';
import { ContractLinks } from '../components/ContractLinks';
import { ContractSummaryCard } from '../components/ContractSummaryCard';
import { useContractQuery } from '../hooks/queries';

function DeleteContractButton({
  contract: { id, title, version },
}: {
  contract: Contract;
}): ReactElement {
  const { t } = useTranslation('contracts');
  const api = useApi();
  const query = { buildingId: useBuilding().id };

  return (
    <DeleteRecordButton
      label={t('delete.action')}
      confirmation={{ title: t('delete.title', { title }), message: t('delete.message') }}
      successMessage={t('delete.done', { title })}
      event="contractsChanged"
      sendRequest={headers =>
        api.deleteContract({ query, headers, path: { id }, body: { version } })
      }
    />
  );
}

export function ContractScreen({ route }: StaticScreenProps<{ contractId: string }>): ReactElement {
  const { t } = useTranslation('contracts');
  const navigation = useNavigation();
  const query = useContractQuery(route.params.contractId);

  return (
    <RecordScreen
      canEdit
      title={t('contract')}
      query={query}
      editLabel={t('actions.edit')}
      onEdit={contract => navigation.navigate('ContractForm', { mode: 'edit', contract })}
    >
      {contract => (
        <>
          <ContractSummaryCard contract={contract} />
          <ContractLinks contract={contract} />
          {contract.status !== 'renewed' && (
            <Button
              variant={contract.status === 'active' ? 'secondary' : 'primary'}
              icon={RefreshCw}
              label={t('actions.renew')}
              onPress={() => navigation.navigate('ContractForm', { mode: 'renew', contract })}
            />
          )}
          <RecordHistory entityId={contract.id} />
          <DeleteContractButton contract={contract} />
        </>
      )}
    </RecordScreen>
  );
}

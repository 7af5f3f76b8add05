import { useNavigation } from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Contract } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { CardList } from '../../../shared/ui/layout/CardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { ContractStatusChip, STATUS_STYLES } from '../components/ContractStatusChip';
import { sortContracts } from '../domain/sortContracts';
import { useContractsQuery } from '../hooks/queries';

function ContractRow({ contract }: { contract: Contract }): ReactElement {
  const { t } = useTranslation('contracts');
  const navigation = useNavigation();
  const date = useFormatters().formatDate(contract.endDate);

  return (
    <ListRow
      title={contract.title}
      subtitle={t('until', { date })}
      leading={<IconTile icon={FileClock} tone={STATUS_STYLES[contract.status].tone} />}
      trailing={<ContractStatusChip contract={contract} />}
      onPress={() => navigation.navigate('Contract', { contractId: contract.id })}
    />
  );
}

export function ContractsScreen(): ReactElement {
  const { t } = useTranslation('contracts');
  const navigation = useNavigation();
  const query = useContractsQuery();

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        <Button
          icon={Plus}
          label={t('actions.add')}
          onPress={() => navigation.navigate('ContractForm', { mode: 'add' })}
        />
      }
    >
      <QueryBoundary query={query} skeleton={{ rowCount: 4 }}>
        {contracts => (
          <CardList
            canRefresh
            items={sortContracts(contracts)}
            getKey={contract => contract.id}
            renderRow={contract => <ContractRow contract={contract} />}
            emptyState={
              <EmptyState icon={FileClock} title={t('empty.title')} message={t('empty.message')} />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

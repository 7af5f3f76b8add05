import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { joinDetails } from '../../../shared/domain/text';
import { Button } from '../../../shared/ui/components/Button';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { PagedCardList } from '../../../shared/ui/layout/PagedCardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { useFlatBalanceQuery } from '../../payments';
import { ShareStatementButton } from '../../receipts';
import { StatementHeader } from '../components/StatementHeader';
import { StatementRow } from '../components/StatementRow';
import { useStatementQuery } from '../hooks/queries';

function SettleButton({ flatId }: { flatId: string }): ReactElement {
  const { t } = useTranslation(['payments', 'claims']);
  const navigation = useNavigation();
  const month = useCurrentMonth();

  return useBuilding().role === 'admin' ? (
    <Button
      label={t('record.title')}
      onPress={() => navigation.navigate('RecordPayment', { flatId, month })}
    />
  ) : (
    <Button label={t('claims:pay.title')} onPress={() => navigation.navigate('Pay', { flatId })} />
  );
}

export function FlatStatementScreen({
  route,
}: StaticScreenProps<{ flatId: string }>): ReactElement {
  const { t } = useTranslation(['dues', 'payments']);
  const { flatId } = route.params;
  const balance = useFlatBalanceQuery(flatId).data;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('payments:statement')}
          subtitle={joinDetails(balance?.flatLabel, balance?.ownerName)}
          action={balance && <ShareStatementButton flatId={flatId} flatLabel={balance.flatLabel} />}
        />
      }
      footer={balance && balance.unpaidAmount > 0 && <SettleButton flatId={flatId} />}
    >
      <PagedCardList
        query={useStatementQuery(flatId)}
        getKey={entry => entry.id}
        renderRow={entry => <StatementRow flatId={flatId} entry={entry} />}
        header={balance && <StatementHeader balance={balance} />}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title={t('statement.emptyTitle')}
            message={t('statement.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

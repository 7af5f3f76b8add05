import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Droplets from 'lucide-react-native/icons/droplets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { WaterBill } from '../../../shared/infrastructure/api/generated';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { PagedCardList } from '../../../shared/ui/layout/PagedCardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { RowValue } from '../components/RowValue';
import { useWaterBillsQuery } from '../hooks/queries';
import { useUnitFormatters } from '../hooks/useUnitFormatters';

function BillRow({ bill }: { bill: WaterBill }): ReactElement {
  const { t } = useTranslation('water');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { formatConsumption } = useUnitFormatters();
  const { reversed, totalConsumption } = bill;
  const summary = joinDetails(
    t('bill.flatCount', { count: bill.flatCount }),
    totalConsumption !== null && formatConsumption(totalConsumption),
  );

  return (
    <ListRow
      title={formatDate(bill.month, 'monthYear')}
      subtitle={reversed ? t('bill.reversed') : summary}
      leading={reversed ? <IconTile icon={Ban} /> : <IconTile icon={Droplets} tone="accent" />}
      trailing={
        <RowValue text={formatAmount(bill.totalCost)} weight={reversed ? 'regular' : 'bold'} />
      }
      onPress={() => navigation.navigate('WaterBill', { billId: bill.id })}
    />
  );
}

export function WaterBillsScreen(): ReactElement {
  const { t } = useTranslation('water');
  const navigation = useNavigation();
  const query = useWaterBillsQuery();

  return (
    <Screen header={<ScreenHeader title={t('bills.title')} />}>
      <PagedCardList
        query={query}
        getKey={bill => bill.id}
        renderRow={bill => <BillRow bill={bill} />}
        emptyState={
          <EmptyState
            icon={Droplets}
            title={t('bills.emptyTitle')}
            message={t('bills.emptyMessage')}
            action={{ label: t('bills.emptyAction'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}

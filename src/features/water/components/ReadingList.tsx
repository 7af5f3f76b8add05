import Equal from 'lucide-react-native/icons/equal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import type { WaterMonth } from '../../../shared/infrastructure/api/generated';
import { SearchInput } from '../../../shared/ui/components/SearchInput';
import { SectionHeader } from '../../../shared/ui/components/Section';
import { AmountField } from '../../../shared/ui/forms/AmountField';
import { CardList } from '../../../shared/ui/layout/CardList';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { NoResultsState } from '../../../shared/ui/states/NoResultsState';
import type { WaterBillingForm } from '../hooks/useWaterBillingForm';
import { BlockedFlatsNotice } from './BlockedFlatsNotice';
import { FirstBillNotice } from './FirstBillNotice';
import { ReadingRow } from './ReadingRow';
import { WaterToolbar } from './WaterToolbar';

const MAX_FLATS_WITHOUT_SEARCH = 12;

interface ReadingListProps {
  waterMonth: WaterMonth;
  form: WaterBillingForm;
}

function ReadingListHeader({ waterMonth, form }: ReadingListProps): ReactElement {
  const { t } = useTranslation('water');
  const { month, flats, hasMeters, expenseCount, expenseAmount } = waterMonth;
  const readingCount = flats.filter(flat => flat.reading !== null).length;
  const hasBaseline = flats.some(flat => flat.previousReading !== null);

  return (
    <View>
      <View className="gap-2">
        <WaterToolbar hasMeters={hasMeters} />
        <AmountField
          isProminent
          control={form.control}
          name="totalCost"
          label={t('cost.label')}
          hint={
            expenseCount > 0
              ? t('cost.source', { count: expenseCount, amount: formatAmount(expenseAmount) })
              : t('cost.noExpenses')
          }
        />
        {form.blockedFlats.length > 0 &&
          (hasBaseline ? (
            <BlockedFlatsNotice flats={form.blockedFlats} />
          ) : (
            <FirstBillNotice month={month} />
          ))}
      </View>
      {hasMeters && (
        <SectionHeader title={t('readings.title', { readingCount, flatCount: flats.length })} />
      )}
      {hasMeters && flats.length > MAX_FLATS_WITHOUT_SEARCH && (
        <View className="pb-3">
          <SearchInput
            placeholder={t('readings.search')}
            value={form.searchText}
            onChange={form.setSearchText}
          />
        </View>
      )}
    </View>
  );
}

export function ReadingList({ waterMonth, form }: ReadingListProps): ReactElement {
  const { t } = useTranslation('water');

  return (
    <CardList
      canRefresh
      header={<ReadingListHeader waterMonth={waterMonth} form={form} />}
      items={form.visibleFlats}
      getKey={flat => flat.flatId}
      renderRow={flat => <ReadingRow month={waterMonth.month} flat={flat} />}
      emptyState={
        waterMonth.hasMeters ? (
          <NoResultsState onClearFilters={() => form.setSearchText('')} />
        ) : (
          <EmptyState
            icon={Equal}
            title={t('method.equalTitle')}
            message={t('method.equalMessage')}
          />
        )
      }
    />
  );
}

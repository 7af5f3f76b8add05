import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { YearlyFinances } from '../../../shared/infrastructure/api/generated';
import { AmountBanner, BannerLine } from '../../../shared/ui/components/AmountBanner';
import { RowGroup } from '../../../shared/ui/components/Card';
import { FilterChips } from '../../../shared/ui/components/FilterChips';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Section } from '../../../shared/ui/components/Section';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { MonthBalanceRow } from '../components/MonthBalanceRow';
import { useFinancesScreen } from '../hooks/useFinancesScreen';

interface YearDetailsProps {
  finances: YearlyFinances;
  isCurrentYear: boolean;
}

function YearDetails({ finances, isCurrentYear }: YearDetailsProps): ReactElement {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();

  return (
    <ScrollContent canRefresh>
      <AmountBanner
        label={t(isCurrentYear ? 'corpusBalance' : 'closingBalance')}
        amount={finances.closingBalance}
      >
        <BannerLine label={t('openingBalance')} amount={finances.openingBalance} />
        <BannerLine label={t('income')} amount={finances.incomeAmount} />
        <BannerLine label={t('expenses')} amount={-finances.expenseAmount} />
      </AmountBanner>
      <RowGroup>
        <ListRow
          title={t('expensesLink')}
          subtitle={t('expensesLinkHint')}
          leading={<IconTile icon={ReceiptText} tone="accent" />}
          onPress={() => navigation.navigate('BuildingExpenses')}
        />
      </RowGroup>
      <Section title={t('byMonth')}>
        <RowGroup>
          {finances.months.map(balance => (
            <MonthBalanceRow key={balance.month} balance={balance} />
          ))}
        </RowGroup>
      </Section>
    </ScrollContent>
  );
}

export function FinancesScreen(): ReactElement {
  const { t } = useTranslation('finances');
  const { query, year, isCurrentYear, yearOptions, setYear } = useFinancesScreen();

  return (
    <Screen header={<ScreenHeader title={t('title')} subtitle={t('yearHint')} />}>
      <FilterChips label={t('year')} options={yearOptions} value={year} onChange={setYear} />
      <QueryBoundary query={query} skeleton={{ hasSummary: true, rowCount: 4 }}>
        {finances => <YearDetails finances={finances} isCurrentYear={isCurrentYear} />}
      </QueryBoundary>
    </Screen>
  );
}

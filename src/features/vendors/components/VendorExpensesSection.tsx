import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { AmountListRow } from '../../../shared/ui/components/AmountListRow';
import { RowGroup } from '../../../shared/ui/components/Card';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Section } from '../../../shared/ui/components/Section';
import { LoadMoreButton } from '../../../shared/ui/states/LoadMoreButton';
import { QueryPlaceholder } from '../../../shared/ui/states/QueryPlaceholder';
import { useVendorExpensesQuery } from '../hooks/queries';

export function VendorExpensesSection({ vendorId }: { vendorId: string }): ReactElement {
  const { t } = useTranslation(['vendors', 'expenses']);
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const query = useVendorExpensesQuery(vendorId);

  return (
    <Section title={t('pastExpenses')}>
      {query.data ? (
        <RowGroup>
          {query.data.length === 0 && (
            <ListRow title={t('expenses:empty.title')} subtitle={t('noExpenses')} />
          )}
          {query.data.map(({ id, note, category, date, amount }) => (
            <AmountListRow
              key={id}
              title={note ?? t(`expenses:categories.${category}`)}
              subtitle={formatDate(date)}
              amount={amount}
              onPress={() => navigation.navigate('Expense', { expenseId: id })}
            />
          ))}
        </RowGroup>
      ) : (
        <QueryPlaceholder query={query} skeleton={{ rowCount: 3 }} />
      )}
      <LoadMoreButton query={query} />
    </Section>
  );
}

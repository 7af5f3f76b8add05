import { useNavigation } from '@react-navigation/native';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { IncomeEntry } from '../../../shared/infrastructure/api/generated';
import { AmountListRow } from '../../../shared/ui/components/AmountListRow';
import { Button } from '../../../shared/ui/components/Button';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { PagedCardList } from '../../../shared/ui/layout/PagedCardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { INCOME_CATEGORY_ICONS } from '../components/incomeCategoryIcons';
import { useIncomeEntriesQuery } from '../hooks/queries';

function IncomeRow({ entry }: { entry: IncomeEntry }): ReactElement {
  const { t } = useTranslation('income');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();

  return (
    <AmountListRow
      title={entry.note ?? t(`categories.${entry.category}`)}
      subtitle={joinDetails(
        formatDate(entry.date),
        entry.note && t(`categories.${entry.category}`),
      )}
      leading={<IconTile icon={INCOME_CATEGORY_ICONS[entry.category]} tone="success" />}
      amount={entry.amount}
      onPress={() => navigation.navigate('IncomeEntry', { entryId: entry.id })}
    />
  );
}

export function OtherIncomeScreen(): ReactElement {
  const { t } = useTranslation('income');
  const navigation = useNavigation();
  const query = useIncomeEntriesQuery();

  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={t('subtitle')} />}
      footer={
        <Button
          icon={Plus}
          label={t('add')}
          onPress={() => navigation.navigate('IncomeForm', {})}
        />
      }
    >
      <PagedCardList
        query={query}
        getKey={entry => entry.id}
        renderRow={entry => <IncomeRow entry={entry} />}
        emptyState={
          <EmptyState icon={PiggyBank} title={t('empty.title')} message={t('empty.message')} />
        }
      />
    </Screen>
  );
}

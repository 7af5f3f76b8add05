import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { FlatCollection } from '../../../shared/infrastructure/api/generated';
import { AmountBanner } from '../../../shared/ui/components/AmountBanner';
import { AmountListRow } from '../../../shared/ui/components/AmountListRow';
import { SectionHeader } from '../../../shared/ui/components/Section';
import { BookDateField } from '../../../shared/ui/forms/DateField';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { BulkResultsScreen } from '../../../shared/ui/layout/BulkResultsScreen';
import { CardList } from '../../../shared/ui/layout/CardList';
import { PaymentMethodField } from '../../payments';
import { useQuickCollectForm, type QuickCollectParams } from '../hooks/useQuickCollectForm';

function renderFlatRow(flat: FlatCollection): ReactElement {
  return (
    <AmountListRow
      title={flat.flatLabel}
      subtitle={flat.ownerName ?? ''}
      amount={flat.remainingAmount}
    />
  );
}

export function QuickCollectScreen({ route }: StaticScreenProps<QuickCollectParams>): ReactElement {
  const { t } = useTranslation(['collections', 'payments']);
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const form = useQuickCollectForm(route.params);
  const { month, flats } = route.params;

  if (form.partialResults) {
    const rows = flats.map((flat, index) => ({
      id: flat.flatId,
      title: flat.flatLabel,
      subtitle: formatAmount(flat.remainingAmount),
      errorCode: form.partialResults?.[index]?.errorCode,
    }));
    return (
      <BulkResultsScreen
        title={t('quickCollect.title')}
        advice={t('quickCollect.partialMessage')}
        rows={rows}
        onDone={navigation.goBack}
      />
    );
  }

  const fields = (
    <View className="gap-3">
      <AmountBanner
        label={t('quickCollect.total', { count: flats.length })}
        amount={form.totalAmount}
      />
      <PaymentMethodField control={form.control} name="method" />
      <BookDateField control={form.control} name="paidOn" label={t('payments:date')} />
      <SectionHeader title={t('quickCollect.receipts')} />
    </View>
  );

  return (
    <FormScreen
      hasOwnScrolling
      title={t('quickCollect.title')}
      subtitle={formatDate(month, 'monthYear')}
      form={form}
      submitLabel={t('payments:record.action', { amount: formatAmount(form.totalAmount) })}
      offlineMessage={t('payments:offline')}
    >
      <CardList
        header={fields}
        items={flats}
        getKey={flat => flat.flatId}
        renderRow={renderFlatRow}
      />
    </FormScreen>
  );
}

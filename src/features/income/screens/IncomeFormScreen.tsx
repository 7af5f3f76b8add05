import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IncomeEntry } from '../../../shared/infrastructure/api/generated';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { AmountField } from '../../../shared/ui/forms/AmountField';
import { BookDateField } from '../../../shared/ui/forms/DateField';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { TextField } from '../../../shared/ui/forms/TextField';
import { TileField } from '../../../shared/ui/forms/TileField';
import { PaymentMethodField } from '../../payments';
import { INCOME_CATEGORIES, INCOME_CATEGORY_ICONS } from '../components/incomeCategoryIcons';
import { useIncomeForm } from '../hooks/useIncomeForm';

export function IncomeFormScreen({
  route,
}: StaticScreenProps<{ entry?: IncomeEntry }>): ReactElement {
  const { t } = useTranslation(['income', 'expenses', 'payments', 'common']);
  const form = useIncomeForm(route.params.entry);
  const { control } = form;
  const categoryOptions = INCOME_CATEGORIES.map(category => ({
    value: category,
    label: t(`categories.${category}`),
    icon: INCOME_CATEGORY_ICONS[category],
  }));

  return (
    <FormScreen
      title={route.params.entry ? t('edit') : t('add')}
      form={form}
      submitLabel={t('common:save')}
    >
      <AmountField isProminent control={control} name="amount" label={t('payments:amount')} />
      <TileField
        control={control}
        name="category"
        label={t('category')}
        options={categoryOptions}
      />
      <BookDateField control={control} name="date" label={t('payments:date')} />
      <PaymentMethodField control={control} name="method" />
      <TextField
        isOptional
        control={control}
        name="note"
        label={t('expenses:note')}
        maxLength={LIMITS.maxNoteLength}
      />
    </FormScreen>
  );
}

import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormFieldProps } from '../../../shared/ui/forms/Field';
import { TileField } from '../../../shared/ui/forms/TileField';
import { useCategoryOptions } from './useCategoryOptions';

export function ExpenseCategoryField<Values extends FieldValues>(
  props: Pick<FormFieldProps<Values>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation('expenses');
  const options = useCategoryOptions();

  return <TileField {...props} label={t('category')} options={options} />;
}

import Equal from 'lucide-react-native/icons/equal';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../shared/ui/forms/AmountField';
import { TextField } from '../../../shared/ui/forms/TextField';
import { TileField } from '../../../shared/ui/forms/TileField';
import type { SplitValues } from '../domain/splitValues';

export function SplitFields({ control }: { control: Control<SplitValues> }): ReactElement {
  const { t } = useTranslation('splits');
  const methodOptions = [
    { value: 'equal', label: t('methods.equal'), icon: Equal },
    { value: 'custom', label: t('methods.custom'), icon: SlidersHorizontal },
  ];

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
      />
      <AmountField
        isProminent
        control={control}
        name="total"
        label={t('form.total')}
        hint={t('form.totalHint')}
      />
      <TileField control={control} name="method" label={t('form.method')} options={methodOptions} />
    </>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PillButton } from '../../../shared/ui/components/PillButton';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { PhoneField } from '../../../shared/ui/forms/PhoneField';
import { TextField } from '../../../shared/ui/forms/TextField';
import { useVendorForm, type VendorFormParams } from '../hooks/useVendorForm';

const SUGGESTED_TRADES = ['plumber', 'electrician', 'carpenter', 'lift', 'tanker'] as const;

export function VendorFormScreen({ route }: StaticScreenProps<VendorFormParams>): ReactElement {
  const { t } = useTranslation(['vendors', 'common']);
  const form = useVendorForm(route.params);
  const { control } = form;

  return (
    <FormScreen
      title={route.params.vendor ? t('edit') : t('add')}
      form={form}
      submitLabel={t('common:save')}
    >
      <TextField control={control} name="name" label={t('name')} autoCapitalize="words" />
      <TextField control={control} name="trade" label={t('trade')} />
      <View className="-mt-1 flex-row flex-wrap gap-x-2">
        {SUGGESTED_TRADES.map(trade => (
          <PillButton
            key={trade}
            label={t(`trades.${trade}`)}
            onPress={() => form.setTrade(t(`trades.${trade}`))}
          />
        ))}
      </View>
      <PhoneField
        isOptional
        isBusinessNumber
        control={control}
        name="phone"
        label={t('phone')}
        hint={t('phoneHint')}
      />
    </FormScreen>
  );
}

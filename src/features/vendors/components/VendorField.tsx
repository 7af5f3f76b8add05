import { useNavigation, useRoute } from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { Button } from '../../../shared/ui/components/Button';
import { Field, type FormFieldProps } from '../../../shared/ui/forms/Field';
import { PickerButton } from '../../../shared/ui/forms/PickerButton';
import { useDisclosure } from '../../../shared/ui/hooks/useDisclosure';
import { OptionSheet } from '../../../shared/ui/overlays/OptionSheet';
import { QueryPlaceholder } from '../../../shared/ui/states/QueryPlaceholder';
import { useVendorQuery, useVendorsQuery } from '../hooks/queries';
import type { VendorFormResult } from '../hooks/useVendorForm';

/** The form value is a vendor id or null. A vendor that is added from the sheet becomes the value. */
export function VendorField<Values extends FieldValues>(
  props: Pick<FormFieldProps<Values, string | null>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation('vendors');
  const navigation = useNavigation();
  const route = useRoute();
  const { field } = useController(props);
  const sheet = useDisclosure();

  const query = useVendorsQuery();
  const vendors = query.data ?? [];
  const listedVendor = vendors.find(vendor => vendor.id === field.value);
  const { data: unlistedVendor } = useVendorQuery(listedVendor ? '' : (field.value ?? ''));
  const vendorName = (listedVendor ?? unlistedVendor)?.name ?? '…';

  const { savedVendorId }: VendorFormResult = route.params ?? {};
  const selectVendor = useEffectEvent((vendorId: string) => field.onChange(vendorId));
  useEffect(() => {
    if (savedVendorId) {
      selectVendor(savedVendorId);
    }
  }, [savedVendorId]);

  function openVendorForm(): void {
    sheet.close();
    navigation.navigate('VendorForm', { resultRouteKey: route.key });
  }

  return (
    <Field isOptional label={t('vendor')}>
      <PickerButton
        label={t('vendor')}
        valueText={field.value ? vendorName : t('none')}
        icon={HardHat}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet<string | null>
          label={t('vendor')}
          options={[
            { value: null, label: t('none') },
            ...vendors.map(({ id, name, trade }) => ({
              value: id,
              label: joinDetails(name, trade),
            })),
          ]}
          value={field.value}
          onChange={field.onChange}
          onClose={sheet.close}
          footer={
            <>
              {!query.data && <QueryPlaceholder query={query} skeleton={{ rowCount: 2 }} />}
              <Button variant="secondary" icon={Plus} label={t('add')} onPress={openVendorForm} />
            </>
          }
        />
      )}
    </Field>
  );
}

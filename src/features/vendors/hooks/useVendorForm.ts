import { CommonActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { INDIA_CALLING_CODE, isPhoneEmpty } from '../../../shared/domain/phone';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Vendor } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useEditedRecord } from '../../../shared/ui/forms/useEditedRecord';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';

export type VendorFormParams = {
  vendor?: Vendor;
  /** The key of a route that receives `VendorFormResult` as params after the save. */
  resultRouteKey?: string;
};

export type VendorFormResult = { savedVendorId?: string };

interface VendorValues {
  name: string;
  trade: string;
  phone: string;
}

interface VendorFormModel extends FormModel<VendorValues> {
  setTrade: (trade: string) => void;
}

function buildVendorValues(vendor: Vendor | undefined): VendorValues {
  return {
    name: vendor?.name ?? '',
    trade: vendor?.trade ?? '',
    phone: vendor?.phone ?? INDIA_CALLING_CODE,
  };
}

export function useVendorForm({ vendor, resultRouteKey }: VendorFormParams): VendorFormModel {
  const { t } = useTranslation('vendors');
  const api = useApi();
  const navigation = useNavigation();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const form = useForm({ defaultValues: buildVendorValues(vendor) });
  const { record, reloadRecord } = useEditedRecord({
    form,
    source: vendor,
    buildValues: buildVendorValues,
    fetchLatest: ({ id }) => api.getVendor({ query, path: { id } }),
  });

  const mutation = useApiMutation({
    event: 'vendorsChanged',
    awaitedResource: 'vendors',
    reloadRecord,
    sendRequest: (values: VendorValues, headers) => {
      const body = { ...values, phone: isPhoneEmpty(values.phone) ? null : values.phone };
      return record
        ? api.updateVendor({
            query,
            headers,
            path: { id: record.id },
            body: { ...body, version: record.version },
          })
        : api.createVendor({ query, headers, body });
    },
    onSuccess: ({ id, name }) => {
      if (resultRouteKey) {
        const result: VendorFormResult = { savedVendorId: id };
        navigation.dispatch({ ...CommonActions.setParams(result), source: resultRouteKey });
      }
      closeWithToast(t('saved', { name }));
    },
  });

  return {
    ...buildFormModel(form, mutation),
    setTrade: trade => form.setValue('trade', trade, { shouldValidate: true, shouldDirty: true }),
  };
}

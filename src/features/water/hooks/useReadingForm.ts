import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import type { Month } from '../../../shared/domain/calendar';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { FlatReading } from '../../../shared/infrastructure/api/generated';
import {
  useApiMutation,
  type ApiMutation,
} from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';
import { findNextUnreadFlat } from '../domain/flatReadings';
import {
  buildReadingChanges,
  buildReadingValues,
  type ReadingChanges,
  type ReadingFieldName,
  type ReadingValues,
} from '../domain/readingValues';
import { useWaterMonthQuery } from './queries';

export type ReadingParams = { month: Month; flat: FlatReading };

export interface ReadingForm extends FormModel<ReadingValues> {
  isReplaced: boolean;
  /** The baseline and the reading can be saved separately, but only `removeReading` clears one. */
  isFieldOptional: (fieldName: ReadingFieldName) => boolean;
  /** Opened after saving, while the admin is entering missing readings. */
  nextFlat: FlatReading | undefined;
  getValues: () => ReadingValues;
  removeReading: (fieldName: 'previousReading' | 'reading') => void;
}

function useReadingMutation(
  { month, flat }: ReadingParams,
  nextFlat: FlatReading | undefined,
): ApiMutation<ReadingChanges> {
  const { t } = useTranslation('water');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const navigation = useNavigation();
  const showToast = useToast();

  return useApiMutation({
    event: 'waterChanged',
    sendRequest: changes =>
      api.correctReading({ query, body: { flatId: flat.flatId, month, ...changes } }),
    onSuccess: (_result, changes) => {
      const isRemoval = changes.reading === null || changes.previousReading === null;
      if (nextFlat && !isRemoval) {
        navigation.dispatch(StackActions.replace('EditReading', { month, flat: nextFlat }));
      } else {
        navigation.goBack();
      }
      showToast(t(isRemoval ? 'remove.done' : 'edit.saved', { flatLabel: flat.flatLabel }));
    },
  });
}

export function useReadingForm({ month, flat }: ReadingParams): ReadingForm {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: buildReadingValues(flat) });
  const [isReplaced, previousReading, newMeterFirst] = useWatch({
    control: form.control,
    name: ['isReplaced', 'previousReading', 'newMeterFirst'],
  });
  const flats = useWaterMonthQuery(month).data?.flats ?? [];
  const nextFlat = flat.reading === null ? findNextUnreadFlat(flats, flat.flatId) : undefined;
  const mutation = useReadingMutation({ month, flat }, nextFlat);
  const isBaselineEdited = form.formState.dirtyFields.previousReading === true;

  // The minimum of `reading` depends on these fields, so its error can outlive its cause.
  useEffect(() => {
    if (form.getFieldState('reading').invalid) {
      form.trigger('reading');
    }
  }, [form, isReplaced, previousReading, newMeterFirst]);

  function isFieldOptional(fieldName: ReadingFieldName): boolean {
    const canSaveOneValue = flat.previousReading === null || isBaselineEdited;
    return canSaveOneValue && !isReplaced && flat[fieldName] === null;
  }

  function submitValues(values: ReadingValues): void {
    if (values.previousReading.trim() === '' && values.reading.trim() === '') {
      form.setError('reading', { message: t('validation.required') }, { shouldFocus: true });
    } else {
      mutation.submitInput(buildReadingChanges(flat, values));
    }
  }

  return {
    ...buildFormModel(form, { ...mutation, submitInput: submitValues }),
    isReplaced,
    isFieldOptional,
    nextFlat,
    getValues: form.getValues,
    removeReading: fieldName => mutation.submitInput({ [fieldName]: null }),
  };
}

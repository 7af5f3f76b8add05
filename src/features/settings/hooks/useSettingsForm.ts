import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { UpdateSettingsData } from '../../../shared/infrastructure/api/generated';
import {
  useApiMutation,
  type ApiMutation,
} from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';

type SettingsChanges = UpdateSettingsData['body'];

export function useSettingsMutation<Values>(
  buildChanges: (values: Values) => SettingsChanges,
): ApiMutation<Values> {
  const { t } = useTranslation('settings');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();

  return useApiMutation({
    event: 'settingsChanged',
    sendRequest: (values: Values) => api.updateSettings({ query, body: buildChanges(values) }),
    onSuccess: () => closeWithToast(t('saved')),
  });
}

/** Sends only the changed fields, so that it keeps another admin's change to the others. */
export function useSettingsForm<Values extends FieldValues>(
  initialValues: Values,
  convertValues: (values: Values) => SettingsChanges,
): FormModel<Values> {
  const form = useForm<Values>({ defaultValues: initialValues as DefaultValues<Values> });

  const mutation = useSettingsMutation((values: Values) => {
    const initialFields: Record<string, unknown> = convertValues(initialValues);
    const fields = Object.entries(convertValues(values));
    return Object.fromEntries(fields.filter(([key, value]) => value !== initialFields[key]));
  });
  return buildFormModel(form, mutation);
}

import { useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { trimToNull } from '../../../shared/domain/text';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Profile } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';

export interface ProfileValues {
  name: string;
  email: string;
  showPhone: boolean;
}

export function useProfileForm(profile: Profile, onSaved?: () => void): FormModel<ProfileValues> {
  const api = useApi();
  const queryClient = useQueryClient();
  // An unedited field follows the server, so saving never restores a cached value.
  const form = useForm<ProfileValues>({
    values: {
      name: profile.name ?? '',
      email: profile.email ?? '',
      showPhone: profile.showPhone,
    },
    resetOptions: { keepDirtyValues: true },
  });

  const mutation = useApiMutation({
    event: 'profileChanged',
    sendRequest: (values: ProfileValues) =>
      api.updateProfile({ body: { ...values, email: trimToNull(values.email) } }),
    onSuccess: savedProfile => {
      queryClient.setQueryData(['profile'], savedProfile);
      onSaved?.();
    },
  });

  return buildFormModel(form, mutation);
}

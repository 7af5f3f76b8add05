import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { INDIA_CALLING_CODE } from '../../../shared/domain/phone';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';

interface SignInValues {
  phone: string;
}

export function useSignInForm(): FormModel<SignInValues> {
  const api = useApi();
  const navigation = useNavigation();
  const form = useForm<SignInValues>({ defaultValues: { phone: INDIA_CALLING_CODE } });

  const mutation = useApiMutation({
    sendRequest: (body: SignInValues) => api.requestSmsCode({ body }),
    onSuccess: (_result, { phone }) => navigation.navigate('VerifyCode', { phone }),
    errorHandlers: {
      // The code that was sent seconds ago is still valid.
      sms_resend_too_soon: (_error, { phone }) => navigation.navigate('VerifyCode', { phone }),
    },
  });

  return buildFormModel(form, mutation);
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionStore } from '../../../shared/application/sessionContext';
import { useErrorMessage } from '../../../shared/i18n/useErrorMessage';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';
import { useResendCountdown } from './useResendCountdown';

interface VerifyCodeViewModel {
  code: string;
  errorMessage: string | undefined;
  isVerifying: boolean;
  resendDelaySeconds: number;
  changeCode: (text: string) => void;
  verifyCode: () => void;
  resendCode: () => void;
}

export function useVerifyCodeScreen(phone: string): VerifyCodeViewModel {
  const { t } = useTranslation('auth');
  const api = useApi();
  const sessionStore = useSessionStore();
  const [language] = useLanguage();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { remainingSeconds, restartCountdown } = useResendCountdown();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const verification = useApiMutation({
    sendRequest: (digits: string) => api.verifySmsCode({ body: { phone, code: digits, language } }),
    onSuccess: ({ user, ...tokens }) => sessionStore.startSession(user.id, tokens),
    onError: error => setErrorMessage(getErrorMessage(error)),
  });

  const resend = useApiMutation({
    sendRequest: () => api.requestSmsCode({ body: { phone } }),
    onSuccess: () => {
      changeCode('');
      restartCountdown();
      showToast(t('codeResent'));
    },
    onError: error => setErrorMessage(getErrorMessage(error)),
  });

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, LIMITS.smsCodeLength);
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === LIMITS.smsCodeLength && digits !== code) {
      verification.submitInput(digits);
    }
  }

  return {
    code,
    errorMessage,
    isVerifying: verification.isPending,
    resendDelaySeconds: remainingSeconds,
    changeCode,
    verifyCode: () =>
      code.length === LIMITS.smsCodeLength
        ? verification.submitInput(code)
        : setErrorMessage(t('codeIncomplete')),
    resendCode: resend.submitInput,
  };
}

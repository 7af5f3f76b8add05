import { useEffect, useEffectEvent } from 'react';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { useIsOnline } from '../../../shared/ui/hooks/useIsOnline';
import { useProfileQuery } from './useProfileQuery';

/** Copies the device's language to the profile, also when it was changed while offline. */
export function useLanguageSync(): void {
  const api = useApi();
  const [language] = useLanguage();
  const savedLanguage = useProfileQuery().data?.language;
  const isOnline = useIsOnline();

  const mutation = useApiMutation({
    event: 'profileChanged',
    sendRequest: () => api.updateProfile({ body: { language } }),
  });
  const saveLanguage = useEffectEvent(mutation.submitInput);

  useEffect(() => {
    if (isOnline && savedLanguage && savedLanguage !== language) {
      saveLanguage();
    }
  }, [isOnline, savedLanguage, language]);
}

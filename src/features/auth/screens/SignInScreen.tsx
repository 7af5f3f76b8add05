import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/ui/components/Button';
import { HeroIllustration } from '../../../shared/ui/components/HeroIllustration';
import { LanguageSelector } from '../../../shared/ui/components/LanguageSelector';
import { Text } from '../../../shared/ui/components/Text';
import { PhoneField } from '../../../shared/ui/forms/PhoneField';
import { Logo } from '../../../shared/ui/illustrations/Logo';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { ErrorNotice } from '../../../shared/ui/states/ErrorNotice';
import { useSignInForm } from '../hooks/useSignInForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { control, mutation, submitForm } = useSignInForm();

  return (
    <Screen>
      <ScrollContent>
        <View className="flex-row items-center gap-3 pt-4">
          <Logo width={40} />
          <Text size="title" weight="bold">
            {t('appName')}
          </Text>
        </View>
        <HeroIllustration width={340} />
        <Text role="heading" size="hero" weight="bold">
          {t('headline')}
        </Text>
        <PhoneField
          isOwnNumber
          control={control}
          name="phone"
          label={t('phoneLabel')}
          hint={t('phoneHint')}
          onSubmitEditing={submitForm}
        />
        <ErrorNotice error={mutation.error} />
        <View className="pt-2">
          <Button
            label={mutation.error ? t('retry') : t('sendCode')}
            isLoading={mutation.isPending}
            onPress={submitForm}
          />
        </View>
        <View className="grow justify-end pt-3">
          <LanguageSelector />
        </View>
      </ScrollContent>
    </Screen>
  );
}

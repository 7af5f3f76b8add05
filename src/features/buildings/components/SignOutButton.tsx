import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { useSignOut } from '../../auth';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('auth');
  const signOut = useSignOut();

  return (
    <View className="grow items-center justify-end">
      <TextButton label={t('signOut.action')} color="muted-foreground" onPress={signOut} />
    </View>
  );
}

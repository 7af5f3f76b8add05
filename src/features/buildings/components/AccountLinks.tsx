import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { useSignOut } from '../../auth';

export function AccountLinks(): ReactElement {
  const { t } = useTranslation(['auth', 'navigation']);
  const navigation = useNavigation();
  const signOut = useSignOut();

  return (
    <View className="grow flex-row flex-wrap content-end justify-center gap-x-6">
      <TextButton
        label={t('navigation:menu.Privacy')}
        color="muted-foreground"
        onPress={() => navigation.navigate('Privacy')}
      />
      <TextButton label={t('signOut.action')} color="muted-foreground" onPress={signOut} />
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { EmptyState } from '../../../shared/ui/states/EmptyState';

export function NoFlatsState(): ReactElement {
  const { t } = useTranslation(['flats', 'imports']);
  const navigation = useNavigation();

  return (
    <View className="grow justify-center">
      <View className="-mb-6">
        <EmptyState
          icon={Building}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('add.title'),
            icon: Plus,
            onPress: () => navigation.navigate('AddFlats'),
          }}
        />
      </View>
      <TextButton
        label={t('imports:flats.title')}
        onPress={() => navigation.navigate('ImportFlats')}
      />
    </View>
  );
}

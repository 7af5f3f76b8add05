import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/ui/states/EmptyState';

export function NoOwnFlatState(): ReactElement {
  const { t } = useTranslation(['home', 'buildings']);
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={House}
      title={t('noFlatTitle')}
      message={t('noFlatMessage')}
      action={{
        label: t('buildings:picker.joinWithCode'),
        variant: 'secondary',
        onPress: () => navigation.navigate('Join'),
      }}
    />
  );
}

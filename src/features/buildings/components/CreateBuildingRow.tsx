import { useNavigation } from '@react-navigation/native';
import HousePlus from 'lucide-react-native/icons/house-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';

export function CreateBuildingRow(): ReactElement {
  const { t } = useTranslation('buildings');
  const navigation = useNavigation();

  return (
    <ListRow
      title={t('create.title')}
      subtitle={t('create.description')}
      leading={<IconTile icon={HousePlus} />}
      onPress={() => navigation.navigate('CreateBuilding')}
    />
  );
}

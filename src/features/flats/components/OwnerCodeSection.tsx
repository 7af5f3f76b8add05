import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatDetail } from '../../../shared/infrastructure/api/generated';
import { RowGroup } from '../../../shared/ui/components/Card';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Section } from '../../../shared/ui/components/Section';
import { OwnerCodeCard } from './OwnerCodeCard';

export function OwnerCodeSection({ flat }: { flat: FlatDetail }): ReactElement {
  const { t } = useTranslation('flats');
  const navigation = useNavigation();

  return (
    <Section title={t('ownerCode.title')}>
      {flat.ownerPhone ? (
        <OwnerCodeCard flat={flat} phone={flat.ownerPhone} />
      ) : (
        <RowGroup>
          <ListRow
            title={t('ownerCode.addPhone')}
            subtitle={t('ownerCode.addPhoneHint')}
            leading={<IconTile icon={Phone} tone="accent" />}
            onPress={() => navigation.navigate('EditFlat', { flat })}
          />
        </RowGroup>
      )}
    </Section>
  );
}

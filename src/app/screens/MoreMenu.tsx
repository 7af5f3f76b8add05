import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../features/auth';
import { useMembershipText } from '../../features/buildings';
import { useProfileQuery } from '../../features/profile';
import { useBuilding } from '../../shared/application/buildingContext';
import { Avatar } from '../../shared/ui/components/Avatar';
import { RowGroup } from '../../shared/ui/components/Card';
import type { IconSource } from '../../shared/ui/components/Icon';
import { IconTile } from '../../shared/ui/components/IconTile';
import { ListRow } from '../../shared/ui/components/ListRow';
import { Section } from '../../shared/ui/components/Section';
import { Screen } from '../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../shared/ui/layout/ScrollContent';

export interface MenuSection {
  title: string;
  items: { icon: IconSource; title: string; subtitle: string; onPress: () => void }[];
}

export function MoreMenu({ sections }: { sections: MenuSection[] }): ReactElement {
  const { t } = useTranslation(['navigation', 'auth', 'home']);
  const navigation = useNavigation();
  const building = useBuilding();
  const getMembershipText = useMembershipText();
  const signOut = useSignOut();
  const name = useProfileQuery().data?.name ?? '';

  return (
    <Screen header={<ScreenHeader title={t('tabs.More')} subtitle={building.name} />}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            title={name}
            subtitle={getMembershipText(building)}
            leading={<Avatar name={name} />}
            onPress={() => navigation.navigate('Profile')}
          />
        </RowGroup>
        {sections.map(section => (
          <Section key={section.title} title={section.title}>
            <RowGroup>
              {section.items.map(({ icon, ...rowProps }) => (
                <ListRow
                  key={rowProps.title}
                  {...rowProps}
                  leading={<IconTile icon={icon} tone="accent" />}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
        <Section title={t('sections.account')}>
          <RowGroup>
            <ListRow
              title={t('home:switchBuilding')}
              leading={<IconTile icon={ArrowLeftRight} />}
              onPress={() => navigation.navigate('BuildingPicker')}
            />
            <ListRow
              title={t('auth:signOut.action')}
              leading={<IconTile icon={LogOut} />}
              hasChevron={false}
              onPress={signOut}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

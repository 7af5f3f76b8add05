import { CommonActions, useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSignOut } from '../../features/auth';
import { useMembershipText } from '../../features/buildings';
import { useProfileQuery } from '../../features/profile';
import { useBuilding } from '../../shared/application/buildingContext';
import { Avatar } from '../../shared/ui/components/Avatar';
import { RowGroup } from '../../shared/ui/components/Card';
import { IconTile } from '../../shared/ui/components/IconTile';
import { ListRow } from '../../shared/ui/components/ListRow';
import { Section } from '../../shared/ui/components/Section';
import { Text } from '../../shared/ui/components/Text';
import { Screen } from '../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../shared/ui/layout/ScrollContent';
import type { Tone } from '../../shared/ui/theme/tokens';
import { MENU_ICONS, type MenuRoute } from './menuRoutes';

const MAX_GRID_FONT_SCALE = 1.15;
const ACCOUNT_ROUTES: MenuRoute[] = ['BuildingPicker', 'Privacy', 'LeaveBuilding'];

interface MenuSection {
  name: 'money' | 'building' | 'me';
  routes: MenuRoute[];
}

function MenuRow({ route, tone }: { route: MenuRoute; tone?: Tone }): ReactElement {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();

  return (
    <ListRow
      title={t(`menu.${route}`)}
      leading={<IconTile icon={MENU_ICONS[route]} tone={tone} />}
      onPress={() => navigation.dispatch(CommonActions.navigate(route))}
    />
  );
}

/** Becomes a list when the text is too large for three columns. */
function MenuGrid({ routes }: Pick<MenuSection, 'routes'>): ReactElement {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();

  if (fontScale > MAX_GRID_FONT_SCALE) {
    return (
      <RowGroup>
        {routes.map(route => (
          <MenuRow key={route} route={route} tone="accent" />
        ))}
      </RowGroup>
    );
  }

  return (
    <View className="flex-row flex-wrap rounded-2xl border border-border bg-card p-1.5">
      {routes.map(route => (
        <Pressable
          key={route}
          role="button"
          onPress={() => navigation.dispatch(CommonActions.navigate(route))}
          className="w-1/3 items-center gap-1.5 px-1 py-2.5 active:opacity-60"
        >
          <IconTile isLarge icon={MENU_ICONS[route]} tone="accent" />
          <Text size="detail" weight="medium" className="text-center">
            {t(`menu.${route}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

export function MoreMenu({ sections }: { sections: MenuSection[] }): ReactElement {
  const { t } = useTranslation(['navigation', 'auth']);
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
        {sections
          .filter(section => section.routes.length > 0)
          .map(section => (
            <Section key={section.name} title={t(`sections.${section.name}`)}>
              <MenuGrid routes={section.routes} />
            </Section>
          ))}
        <Section title={t('sections.account')}>
          <RowGroup>
            {ACCOUNT_ROUTES.map(route => (
              <MenuRow key={route} route={route} />
            ))}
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

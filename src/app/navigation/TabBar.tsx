import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../shared/ui/components/Icon';
import { Text } from '../../shared/ui/components/Text';

/** By route name. The label is the same key under `tabs` in the `navigation` namespace. */
const TAB_ICONS = {
  Home: House,
  Collections: IndianRupee,
  Expenses: ReceiptText,
  Notices: Megaphone,
  Requests: Wrench,
  Splits: Users,
  More: LayoutGrid,
};

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('navigation');

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const tabName = route.name as keyof typeof TAB_ICONS;
        const color = index === state.index ? 'primary' : 'muted-foreground';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
            className="min-h-[60px] flex-1 items-center justify-center gap-0.5 pt-1 active:opacity-60"
          >
            <Icon source={TAB_ICONS[tabName]} size={24} color={color} />
            <Text
              size="caption"
              weight="medium"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`tabs.${tabName}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

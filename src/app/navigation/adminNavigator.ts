import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { COLLECTION_SCREENS, CollectionsScreen } from '../../features/collections';
import { FLAT_SCREENS } from '../../features/flats';
import { AdminHomeScreen } from '../../features/home';
import { PAYMENT_WRITE_SCREENS } from '../../features/payments';
import { AdminMoreScreen } from '../screens/AdminMoreScreen';
import { MEMBER_SCREENS } from './memberScreens';
import { renderTabBar } from './TabBar';

const adminTabs = createBottomTabNavigator({
  tabBar: renderTabBar,
  screenOptions: { headerShown: false },
  screens: {
    Home: AdminHomeScreen,
    Collections: CollectionsScreen,
    More: AdminMoreScreen,
  },
});

export const adminNavigator = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    AdminTabs: adminTabs,
    ...MEMBER_SCREENS,
    ...COLLECTION_SCREENS,
    ...FLAT_SCREENS,
    ...PAYMENT_WRITE_SCREENS,
  },
});

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AnnouncementsScreen } from '../../features/announcements';
import { ResidentHomeScreen } from '../../features/home';
import { RequestsScreen } from '../../features/requests';
import { SplitsScreen } from '../../features/splits';
import { ResidentMoreScreen } from '../screens/ResidentMoreScreen';
import { MEMBER_SCREENS } from './memberScreens';
import { renderTabBar } from './TabBar';

const residentTabs = createBottomTabNavigator({
  tabBar: renderTabBar,
  screenOptions: { headerShown: false },
  screens: {
    Home: ResidentHomeScreen,
    Notices: AnnouncementsScreen,
    Requests: RequestsScreen,
    Splits: SplitsScreen,
    More: ResidentMoreScreen,
  },
});

export const residentNavigator = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { ResidentTabs: residentTabs, ...MEMBER_SCREENS },
});

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ACTIVITY_ADMIN_SCREENS } from '../../features/activity';
import { HANDOVER_ADMIN_SCREENS } from '../../features/handover';
import { IMPORT_SCREENS } from '../../features/imports';
import { REPORT_SCREENS } from '../../features/reports';
import { WATER_ADMIN_SCREENS } from '../../features/water';
import { ANNOUNCEMENT_WRITE_SCREENS } from '../../features/announcements';
import { AUDIT_SCREENS } from '../../features/audit';
import { CLAIM_ADMIN_SCREENS } from '../../features/claims';
import { COLLECTION_SCREENS, CollectionsScreen } from '../../features/collections';
import { CONTRACT_SCREENS } from '../../features/contracts';
import { DUE_ADMIN_SCREENS } from '../../features/dues';
import { EXPENSE_WRITE_SCREENS, ExpensesScreen } from '../../features/expenses';
import { FLAT_SCREENS } from '../../features/flats';
import { AdminHomeScreen } from '../../features/home';
import { INCOME_SCREENS } from '../../features/income';
import { MEMBER_ADMIN_SCREENS } from '../../features/members';
import { PAYMENT_WRITE_SCREENS } from '../../features/payments';
import { REQUEST_ADMIN_SCREENS, RequestsScreen } from '../../features/requests';
import { SETTINGS_SCREENS } from '../../features/settings';
import { VENDOR_WRITE_SCREENS } from '../../features/vendors';
import { AdminMoreScreen } from '../screens/AdminMoreScreen';
import { MEMBER_SCREENS } from './memberScreens';
import { renderTabBar } from './TabBar';

const adminTabs = createBottomTabNavigator({
  tabBar: renderTabBar,
  screenOptions: { headerShown: false },
  screens: {
    Home: AdminHomeScreen,
    Collections: CollectionsScreen,
    Expenses: ExpensesScreen,
    Requests: RequestsScreen,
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
    ...ANNOUNCEMENT_WRITE_SCREENS,
    ...AUDIT_SCREENS,
    ...CLAIM_ADMIN_SCREENS,
    ...CONTRACT_SCREENS,
    ...DUE_ADMIN_SCREENS,
    ...EXPENSE_WRITE_SCREENS,
    ...INCOME_SCREENS,
    ...MEMBER_ADMIN_SCREENS,
    ...REQUEST_ADMIN_SCREENS,
    ...SETTINGS_SCREENS,
    ...VENDOR_WRITE_SCREENS,
    ...ACTIVITY_ADMIN_SCREENS,
    ...HANDOVER_ADMIN_SCREENS,
    ...IMPORT_SCREENS,
    ...REPORT_SCREENS,
    ...WATER_ADMIN_SCREENS,
  },
});

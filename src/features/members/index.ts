import { ContactsScreen } from './screens/ContactsScreen';
import { LeaveBuildingScreen } from './screens/LeaveBuildingScreen';
import { MembersScreen } from './screens/MembersScreen';
import { MyTenantScreen } from './screens/MyTenantScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';

export const MEMBER_ADMIN_SCREENS = { Members: MembersScreen };
export const MEMBERSHIP_SCREENS = { MyTenant: MyTenantScreen, Contacts: ContactsScreen };
export const ACCOUNT_SCREENS = { LeaveBuilding: LeaveBuildingScreen, Privacy: PrivacyScreen };

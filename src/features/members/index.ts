import { AppointAdminScreen } from './screens/AppointAdminScreen';
import { HouseholdScreen } from './screens/HouseholdScreen';
import { InviteMemberScreen } from './screens/InviteMemberScreen';
import { MemberScreen } from './screens/MemberScreen';
import { MembersScreen } from './screens/MembersScreen';
import { MyTenantScreen } from './screens/MyTenantScreen';
import { ReplaceOwnerScreen } from './screens/ReplaceOwnerScreen';

export { useMembersQuery } from './hooks/queries';

export const MEMBER_ADMIN_SCREENS = {
  Members: MembersScreen,
  Member: MemberScreen,
  Household: HouseholdScreen,
  ReplaceOwner: ReplaceOwnerScreen,
  AppointAdmin: AppointAdminScreen,
};
export const MEMBERSHIP_SCREENS = {
  MyTenant: MyTenantScreen,
  InviteMember: InviteMemberScreen,
};

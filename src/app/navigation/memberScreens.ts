import { ACCOUNT_SCREENS } from '../../features/account';
import { VISITOR_SCREENS } from '../../features/activity';
import { ANNOUNCEMENT_READ_SCREENS } from '../../features/announcements';
import { BUILDING_SCREENS } from '../../features/buildings';
import { PAY_SCREENS } from '../../features/claims';
import { CONTACT_SCREENS } from '../../features/contacts';
import { DUE_READ_SCREENS } from '../../features/dues';
import { EXPENSE_READ_SCREENS } from '../../features/expenses';
import { FILE_SCREENS } from '../../features/files';
import { FINANCE_SCREENS } from '../../features/finances';
import { HANDOVER_SCREENS } from '../../features/handover';
import { HOME_SCREENS } from '../../features/home';
import { MEMBERSHIP_SCREENS } from '../../features/members';
import { NOTIFICATION_SCREENS } from '../../features/notifications';
import { PAYMENT_READ_SCREENS } from '../../features/payments';
import { PROFILE_SCREENS } from '../../features/profile';
import { REQUEST_SCREENS } from '../../features/requests';
import { SPLIT_SCREENS } from '../../features/splits';
import { VENDOR_READ_SCREENS } from '../../features/vendors';
import { WATER_READ_SCREENS } from '../../features/water';

/** The stack screens that both admins and residents have. */
export const MEMBER_SCREENS = {
  ...BUILDING_SCREENS,
  ...PAYMENT_READ_SCREENS,
  ...PROFILE_SCREENS,
  ...ANNOUNCEMENT_READ_SCREENS,
  ...PAY_SCREENS,
  ...DUE_READ_SCREENS,
  ...EXPENSE_READ_SCREENS,
  ...FILE_SCREENS,
  ...FINANCE_SCREENS,
  ...HOME_SCREENS,
  ...ACCOUNT_SCREENS,
  ...MEMBERSHIP_SCREENS,
  ...CONTACT_SCREENS,
  ...NOTIFICATION_SCREENS,
  ...REQUEST_SCREENS,
  ...SPLIT_SCREENS,
  ...VENDOR_READ_SCREENS,
  ...VISITOR_SCREENS,
  ...HANDOVER_SCREENS,
  ...WATER_READ_SCREENS,
};

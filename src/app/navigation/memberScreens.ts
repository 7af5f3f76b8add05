import { BUILDING_SCREENS } from '../../features/buildings';
import { PAYMENT_READ_SCREENS } from '../../features/payments';
import { PROFILE_SCREENS } from '../../features/profile';

/** The stack screens that both admins and residents have. */
export const MEMBER_SCREENS = {
  ...BUILDING_SCREENS,
  ...PAYMENT_READ_SCREENS,
  ...PROFILE_SCREENS,
};

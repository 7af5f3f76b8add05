import { ClaimsScreen } from './screens/ClaimsScreen';
import { PayScreen } from './screens/PayScreen';
import { RejectClaimsScreen } from './screens/RejectClaimsScreen';
import { UpiIdScreen } from './screens/UpiIdScreen';

export { useResumeUpiLaunch } from './hooks/useResumeUpiLaunch';

export const CLAIM_ADMIN_SCREENS = {
  Claims: ClaimsScreen,
  RejectClaims: RejectClaimsScreen,
  UpiId: UpiIdScreen,
};
export const PAY_SCREENS = { Pay: PayScreen };

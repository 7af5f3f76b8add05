import { LeaveBuildingScreen } from './screens/LeaveBuildingScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';

export const ACCOUNT_SCREENS = { LeaveBuilding: LeaveBuildingScreen, Privacy: PrivacyScreen };

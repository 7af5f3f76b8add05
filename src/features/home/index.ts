import { MyFlatScreen } from './screens/MyFlatScreen';

export { AdminHomeScreen } from './screens/AdminHomeScreen';
export { ResidentHomeScreen } from './screens/ResidentHomeScreen';

export const HOME_SCREENS = { MyFlat: MyFlatScreen };

import { MyFlatScreen } from './screens/MyFlatScreen';

export { NoOwnFlatState } from './components/NoOwnFlatState';
export { useResidentHomeQuery } from './hooks/useResidentHomeQuery';
export { AdminHomeScreen } from './screens/AdminHomeScreen';
export { ResidentHomeScreen } from './screens/ResidentHomeScreen';

export const HOME_SCREENS = { MyFlat: MyFlatScreen };

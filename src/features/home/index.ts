export { AdminHomeScreen } from './screens/AdminHomeScreen';
export { ResidentHomeScreen } from './screens/ResidentHomeScreen';

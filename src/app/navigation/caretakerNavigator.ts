import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ACCOUNT_SCREENS } from '../../features/account';
import { BUILDING_SCREENS } from '../../features/buildings';
import { CARETAKER_SCREENS } from '../../features/caretaker';
import { PROFILE_SCREENS } from '../../features/profile';

export const caretakerNavigator = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { ...CARETAKER_SCREENS, ...ACCOUNT_SCREENS, ...BUILDING_SCREENS, ...PROFILE_SCREENS },
});

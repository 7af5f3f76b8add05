import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ACCOUNT_SCREENS } from '../../features/account';
import { AUTH_SCREENS } from '../../features/auth';
import { BUILDING_SCREENS } from '../../features/buildings';
import { WelcomeScreen } from '../../features/profile';
import { adminNavigator } from './adminNavigator';
import { caretakerNavigator } from './caretakerNavigator';
import { residentNavigator } from './residentNavigator';

const SCREENS_WITHOUT_BUILDING = { ...BUILDING_SCREENS, Privacy: ACCOUNT_SCREENS.Privacy };

const screenOptions = { headerShown: false };
const authNavigator = createNativeStackNavigator({ screenOptions, screens: AUTH_SCREENS });

type AppParamList = StaticParamList<typeof authNavigator> &
  StaticParamList<typeof adminNavigator> &
  StaticParamList<typeof caretakerNavigator> &
  StaticParamList<typeof residentNavigator>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}

export const AuthNavigation = createStaticNavigation(authNavigator);

export const JoinNavigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions,
    initialRouteName: 'Join',
    screens: SCREENS_WITHOUT_BUILDING,
  }),
);

export const WelcomeNavigation = createStaticNavigation(
  createNativeStackNavigator({ screenOptions, screens: { Welcome: WelcomeScreen } }),
);

export const BuildingPickerNavigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions,
    initialRouteName: 'BuildingPicker',
    screens: SCREENS_WITHOUT_BUILDING,
  }),
);

export const ROLE_NAVIGATIONS = {
  admin: createStaticNavigation(adminNavigator),
  resident: createStaticNavigation(residentNavigator),
  caretaker: createStaticNavigation(caretakerNavigator),
};

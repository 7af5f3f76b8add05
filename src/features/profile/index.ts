import { ProfileScreen } from './screens/ProfileScreen';

export { useLanguageSync } from './hooks/useLanguageSync';
export { useProfileQuery } from './hooks/useProfileQuery';
export { WelcomeScreen } from './screens/WelcomeScreen';

export const PROFILE_SCREENS = { Profile: ProfileScreen };

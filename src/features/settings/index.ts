import { SettingsScreen } from './screens/SettingsScreen';

export const SETTINGS_SCREENS = { Settings: SettingsScreen };

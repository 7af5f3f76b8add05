import { BuildingNameScreen } from './screens/BuildingNameScreen';
import { CorpusOpeningScreen } from './screens/CorpusOpeningScreen';
import { DueAmountScreen } from './screens/DueAmountScreen';
import { LateFeeSettingsScreen } from './screens/LateFeeSettingsScreen';
import { ReminderSettingsScreen } from './screens/ReminderSettingsScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export { EffectiveMonthField } from './components/EffectiveMonthField';
export { ScheduledRatesSection } from './components/ScheduledRatesSection';
export { useSettingsQuery } from './hooks/queries';
export { useRepricingConfirmation } from './hooks/useRepricingConfirmation';
export { useScheduledRateText } from './hooks/useScheduledRateText';

export const SETTINGS_SCREENS = {
  Settings: SettingsScreen,
  BuildingName: BuildingNameScreen,
  CorpusOpening: CorpusOpeningScreen,
  DueAmount: DueAmountScreen,
  LateFeeSettings: LateFeeSettingsScreen,
  ReminderSettings: ReminderSettingsScreen,
};

import { SplitFormScreen } from './screens/SplitFormScreen';
import { SplitScreen } from './screens/SplitScreen';
import { SplitsScreen } from './screens/SplitsScreen';

export { SplitsScreen } from './screens/SplitsScreen';

export const SPLIT_SCREENS = {
  MySplits: SplitsScreen,
  Split: SplitScreen,
  SplitForm: SplitFormScreen,
};

import { IncomeEntryScreen } from './screens/IncomeEntryScreen';
import { IncomeFormScreen } from './screens/IncomeFormScreen';
import { OtherIncomeScreen } from './screens/OtherIncomeScreen';

export { INCOME_CATEGORIES, INCOME_CATEGORY_ICONS } from './components/incomeCategoryIcons';

export const INCOME_SCREENS = {
  OtherIncome: OtherIncomeScreen,
  IncomeEntry: IncomeEntryScreen,
  IncomeForm: IncomeFormScreen,
};

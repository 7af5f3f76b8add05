import { IncomeEntryScreen } from './screens/IncomeEntryScreen';
import { IncomeFormScreen } from './screens/IncomeFormScreen';
import { OtherIncomeScreen } from './screens/OtherIncomeScreen';

export const INCOME_SCREENS = {
  OtherIncome: OtherIncomeScreen,
  IncomeEntry: IncomeEntryScreen,
  IncomeForm: IncomeFormScreen,
};

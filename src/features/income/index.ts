import { OtherIncomeScreen } from './screens/OtherIncomeScreen';

export const INCOME_SCREENS = { OtherIncome: OtherIncomeScreen };

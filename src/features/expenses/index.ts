import { AddExpenseScreen } from './screens/AddExpenseScreen';
import { EditExpenseScreen } from './screens/EditExpenseScreen';
import { ExpenseScreen } from './screens/ExpenseScreen';
import { ExpensesScreen } from './screens/ExpensesScreen';
import { RepeatExpensesScreen } from './screens/RepeatExpensesScreen';

export { ExpenseCategoryField } from './components/ExpenseCategoryField';
export { ExpensesScreen } from './screens/ExpensesScreen';

export const EXPENSE_WRITE_SCREENS = {
  AddExpense: AddExpenseScreen,
  EditExpense: EditExpenseScreen,
  RepeatExpenses: RepeatExpensesScreen,
};
export const EXPENSE_READ_SCREENS = { BuildingExpenses: ExpensesScreen, Expense: ExpenseScreen };

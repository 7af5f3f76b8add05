import { AddExpenseScreen } from './screens/AddExpenseScreen';
import { ExpenseScreen } from './screens/ExpenseScreen';
import { ExpensesScreen } from './screens/ExpensesScreen';

export { ExpensesScreen } from './screens/ExpensesScreen';

export const EXPENSE_WRITE_SCREENS = { AddExpense: AddExpenseScreen };
export const EXPENSE_READ_SCREENS = { BuildingExpenses: ExpensesScreen, Expense: ExpenseScreen };

import { EXPENSE_CATEGORIES } from '../../database/schema/expenses.ts';
import type { ExpenseCategory } from './schemas.ts';

/** In lower case. They include the app's label of the category in each language. */
const CATEGORY_NAMES: Record<ExpenseCategory, string[]> = {
  salary: ['salary', 'salaries', 'तनख्वाह', 'జీతాలు'],
  electricity: ['electricity', 'बिजली', 'కరెంట్'],
  repair: ['repairs', 'मरम्मत', 'రిపేర్లు'],
  amc: ['amc', 'contracts', 'कॉन्ट्रैक्ट', 'కాంట్రాక్టులు'],
  water: ['water', 'पानी', 'నీళ్లు'],
  other: ['other', 'अन्य', 'ఇతర'],
};

/** The categories with a name that starts with `search`. */
export function listMatchingCategories(search: string): ExpenseCategory[] {
  const prefix = search.toLowerCase();
  return EXPENSE_CATEGORIES.filter(category =>
    CATEGORY_NAMES[category].some(name => name.startsWith(prefix)),
  );
}

import { useTranslation } from 'react-i18next';
import type { ExpenseCategory } from '../../../shared/infrastructure/api/generated';
import type { Option } from '../../../shared/ui/components/options';
import { CATEGORY_STYLES, EXPENSE_CATEGORIES } from './categoryStyles';

export function useCategoryOptions(): Option<ExpenseCategory>[] {
  const { t } = useTranslation('expenses');

  return EXPENSE_CATEGORIES.map(category => ({
    value: category,
    label: t(`categories.${category}`),
    icon: CATEGORY_STYLES[category].icon,
  }));
}

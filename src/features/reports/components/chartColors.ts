import { CHART_COLORS } from '../../../shared/ui/theme/tokens';

export const [INCOME_COLOR, EXPENSE_COLOR] = CHART_COLORS;

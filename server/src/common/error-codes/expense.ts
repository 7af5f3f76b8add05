export const EXPENSE_ERROR_CODES = [] as const;

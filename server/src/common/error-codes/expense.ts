export const EXPENSE_ERROR_CODES = [
  'expense_deleted',
  'expense_already_repeated',
  'income_deleted',
  'contract_dates_invalid',
  'contract_already_renewed',
] as const;

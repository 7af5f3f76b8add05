export const DUE_ERROR_CODES = [] as const;

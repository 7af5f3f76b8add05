export const CARETAKER_ERROR_CODES = [] as const;

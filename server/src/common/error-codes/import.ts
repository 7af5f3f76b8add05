export const IMPORT_ERROR_CODES = [] as const;

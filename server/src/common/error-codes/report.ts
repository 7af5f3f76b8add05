export const REPORT_ERROR_CODES = [] as const;

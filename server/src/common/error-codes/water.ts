export const WATER_ERROR_CODES = [] as const;

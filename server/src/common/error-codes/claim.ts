export const CLAIM_ERROR_CODES = [] as const;

export const MEMBER_ERROR_CODES = [] as const;

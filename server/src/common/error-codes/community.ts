export const COMMUNITY_ERROR_CODES = [] as const;

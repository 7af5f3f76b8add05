export const splits = { errors: {} };

export const claims = { errors: {} };

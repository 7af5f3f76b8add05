export const requests = { errors: {} };

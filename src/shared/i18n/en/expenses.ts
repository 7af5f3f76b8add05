export const expenses = { errors: {} };

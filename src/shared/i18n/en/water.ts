export const water = { errors: {} };

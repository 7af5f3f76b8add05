export const dues = { errors: {} };

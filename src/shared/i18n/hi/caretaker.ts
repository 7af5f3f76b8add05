export const caretaker = { errors: {} };

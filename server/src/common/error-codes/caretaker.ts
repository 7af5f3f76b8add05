export const CARETAKER_ERROR_CODES = ['caretaker_flat_missing', 'caretaker_photo_missing'] as const;

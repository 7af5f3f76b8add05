export const caretaker = {
  errors: {
    caretaker_flat_missing: 'This flat is no longer on the list.',
    caretaker_photo_missing: 'The photo did not arrive. Send it again.',
  },
};

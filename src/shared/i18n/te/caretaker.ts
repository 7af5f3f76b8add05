export const caretaker = {
  errors: {
    caretaker_flat_missing: 'ఈ ఫ్లాట్ ఇప్పుడు జాబితాలో లేదు.',
    caretaker_photo_missing: 'ఫోటో చేరలేదు. మళ్లీ పంపండి.',
  },
};

export const splits = {
  errors: {
    split_unbalanced: 'The shares must add up to the total.',
    split_total_too_small: 'The total is too small for this many people.',
    split_participant_invalid:
      'Someone you picked has left the building. Check the people and try again.',
    split_locked:
      "Someone has settled, so this split can't be edited or deleted. Mark their share pending first.",
  },
};

export const water = {
  errors: {
    reading_frozen: 'This reading is already in a water bill and cannot be changed.',
    reading_month_invalid: 'A reading cannot be saved for this month.',
    reading_superseded: 'A newer reading is already saved for this flat.',
    water_bill_blocked: 'Fix these readings before posting: {{flatLabels}}.',
    water_bill_exists: "This month's water charges are already posted.",
    water_bill_reversed: 'This bill is already reversed.',
    water_flats_missing: "There are no flats to share this month's cost.",
    water_preview_stale:
      'Readings or flats changed after this preview. Check the new shares and post again.',
  },
};

export const dues = {
  errors: {
    effective_month_out_of_range: 'Choose a month from the start of your books to a year from now.',
    due_date_in_past: 'Choose today or a later date.',
    levy_without_flats: 'Choose at least one flat.',
    reminder_nothing_due: 'This flat has nothing due now.',
    reminder_claim_pending: "They say they've paid. Check their claim first.",
    reminder_no_resident: 'Nobody from this flat uses the app yet. Share a message instead.',
  },
};

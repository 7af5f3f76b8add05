export const expenses = {
  errors: {
    expense_deleted: 'This expense has been deleted.',
    expense_already_repeated: 'This expense has already been added.',
    income_deleted: 'This income has been deleted.',
    contract_dates_invalid: "The end date can't be before the start date.",
    contract_already_renewed: 'This contract has already been renewed.',
  },
};

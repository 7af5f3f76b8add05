export const income = {
  title: 'Other income',
  subtitle: 'Counts toward the corpus',
  entry: 'Income',
  add: 'Add income',
  edit: 'Edit income',
  saved: 'Income of {{amount}} saved',
  category: 'Source',
  categories: {
    interest: 'Bank interest',
    rent: 'Rent',
    other: 'Other',
  },
  empty: {
    title: 'No other income yet',
    message: 'Add bank interest and hall rent here, so that the corpus matches the bank.',
  },
  delete: {
    action: 'Delete income',
    title: 'Delete this income?',
    message: '{{amount}} leaves the corpus. The change stays in the audit log.',
    done: 'Income deleted',
  },
};

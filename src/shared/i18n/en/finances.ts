export const finances = {
  corpusBalance: 'Corpus balance',
  income: 'Income',
  expenses: 'Expenses',
};

export const finances = {
  corpusBalance: 'कॉर्पस बैलेंस',
  income: 'आय',
  expenses: 'खर्च',
};

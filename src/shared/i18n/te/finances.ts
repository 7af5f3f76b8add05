export const finances = {
  corpusBalance: 'కార్పస్ నిల్వ',
  income: 'ఆదాయం',
  expenses: 'ఖర్చులు',
};

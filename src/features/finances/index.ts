export { CorpusCard } from './components/CorpusCard';
export { useFinancesQuery } from './hooks/useFinancesQuery';

export const FINANCE_SCREENS = {};

export { CorpusCard } from './components/CorpusCard';
export { useFinancesQuery } from './hooks/useFinancesQuery';

import { FinancesScreen } from './screens/FinancesScreen';

export { CorpusCard } from './components/CorpusCard';

export const FINANCE_SCREENS = { Finances: FinancesScreen };

import { BankStatementScreen } from './screens/BankStatementScreen';
import { ImportFlatsScreen } from './screens/ImportFlatsScreen';

export { FlatListReview } from './components/FlatListReview';
export { FlatListSourceFields } from './components/FlatListSourceFields';
export { ImportFlatsRow } from './components/ImportFlatsRow';
export { useFlatListImport, type FlatListImport } from './hooks/useFlatListImport';

export const IMPORT_SCREENS = {
  BankStatement: BankStatementScreen,
  ImportFlats: ImportFlatsScreen,
};

import { BankStatementScreen } from './screens/BankStatementScreen';

export const IMPORT_SCREENS = { BankStatement: BankStatementScreen };

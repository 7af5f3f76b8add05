import { FlatStatementScreen } from './screens/FlatStatementScreen';
import { LeviesScreen } from './screens/LeviesScreen';
import { OverdueScreen } from './screens/OverdueScreen';

export const DUE_ADMIN_SCREENS = { Overdue: OverdueScreen, Levies: LeviesScreen };
export const DUE_READ_SCREENS = { FlatStatement: FlatStatementScreen };

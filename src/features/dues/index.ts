import { AddLevyScreen } from './screens/AddLevyScreen';
import { EditDueScreen } from './screens/EditDueScreen';
import { EditOpeningBalanceScreen } from './screens/EditOpeningBalanceScreen';
import { FlatRatesScreen } from './screens/FlatRatesScreen';
import { FlatStatementScreen } from './screens/FlatStatementScreen';
import { LeviesScreen } from './screens/LeviesScreen';
import { LevyScreen } from './screens/LevyScreen';
import { OpeningBalancesScreen } from './screens/OpeningBalancesScreen';
import { OverdueScreen } from './screens/OverdueScreen';
import { SetFlatRatesScreen } from './screens/SetFlatRatesScreen';

export const DUE_ADMIN_SCREENS = {
  Overdue: OverdueScreen,
  EditDue: EditDueScreen,
  Levies: LeviesScreen,
  Levy: LevyScreen,
  AddLevy: AddLevyScreen,
  FlatRates: FlatRatesScreen,
  SetFlatRates: SetFlatRatesScreen,
  OpeningBalances: OpeningBalancesScreen,
  EditOpeningBalance: EditOpeningBalanceScreen,
};

export const DUE_READ_SCREENS = { FlatStatement: FlatStatementScreen };

import { RaiseRequestScreen } from './screens/RaiseRequestScreen';
import { RequestScreen } from './screens/RequestScreen';
import { UpdateRequestScreen } from './screens/UpdateRequestScreen';

export { RequestsScreen } from './screens/RequestsScreen';

export const REQUEST_ADMIN_SCREENS = { UpdateRequest: UpdateRequestScreen };
export const REQUEST_SCREENS = { Request: RequestScreen, RaiseRequest: RaiseRequestScreen };

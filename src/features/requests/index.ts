import { RequestScreen } from './screens/RequestScreen';

export { RequestsScreen } from './screens/RequestsScreen';

export const REQUEST_ADMIN_SCREENS = {};
export const REQUEST_SCREENS = { Request: RequestScreen };

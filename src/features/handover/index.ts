import { HandoversScreen } from './screens/HandoversScreen';

export const HANDOVER_ADMIN_SCREENS = {};
export const HANDOVER_SCREENS = { Handovers: HandoversScreen };

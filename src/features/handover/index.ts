import { ChooseSuccessorScreen } from './screens/ChooseSuccessorScreen';
import { HandoversScreen } from './screens/HandoversScreen';
import { ReviewHandoverScreen } from './screens/ReviewHandoverScreen';

export const HANDOVER_ADMIN_SCREENS = {
  ChooseSuccessor: ChooseSuccessorScreen,
  ReviewHandover: ReviewHandoverScreen,
};
export const HANDOVER_SCREENS = { Handovers: HandoversScreen };

import { CaretakerActivityScreen } from './screens/CaretakerActivityScreen';
import { MyVisitorsScreen } from './screens/MyVisitorsScreen';

export const ACTIVITY_ADMIN_SCREENS = { CaretakerActivity: CaretakerActivityScreen };
export const VISITOR_SCREENS = { MyVisitors: MyVisitorsScreen };

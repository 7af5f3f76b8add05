import { ReportsScreen } from './screens/ReportsScreen';

export const REPORT_SCREENS = { Reports: ReportsScreen };

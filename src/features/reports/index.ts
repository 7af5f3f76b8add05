import { ReportsScreen } from './screens/ReportsScreen';

export { BalanceBanner } from './components/BalanceBanner';
export { ShareDocumentButton, ShareDocumentIconButton } from './components/ShareDocumentButton';

export const REPORT_SCREENS = { Reports: ReportsScreen };

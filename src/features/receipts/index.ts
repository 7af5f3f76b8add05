export { ShareReceiptButton } from './components/ShareReceiptButton';
export { ShareStatementButton } from './components/ShareStatementButton';

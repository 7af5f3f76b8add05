import { DeletePaymentScreen } from './screens/DeletePaymentScreen';
import { EditPaymentScreen } from './screens/EditPaymentScreen';
import { PaymentHistoryScreen } from './screens/PaymentHistoryScreen';
import { PaymentScreen } from './screens/PaymentScreen';
import { RecordPaymentScreen } from './screens/RecordPaymentScreen';

export { PaymentMethodField } from './components/PaymentMethodField';
export { PaymentRow } from './components/PaymentRow';
export { PaymentStatusChip, type DisplayedStatus } from './components/PaymentStatusChip';
export { RecentFlatPayments } from './components/RecentFlatPayments';
export { RowAmount } from './components/RowAmount';
export { useFlatBalanceQuery, useMonthDuesQuery } from './hooks/queries';
export { useDueLabel } from './hooks/useDueLabel';
export { useDueLines } from './hooks/useDueLines';

export const PAYMENT_READ_SCREENS = {
  Payment: PaymentScreen,
  PaymentHistory: PaymentHistoryScreen,
};

export const PAYMENT_WRITE_SCREENS = {
  RecordPayment: RecordPaymentScreen,
  EditPayment: EditPaymentScreen,
  DeletePayment: DeletePaymentScreen,
};

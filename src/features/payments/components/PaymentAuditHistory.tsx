import type { ReactElement } from 'react';
import { RecordHistory } from '../../audit';

export function PaymentAuditHistory({ paymentId }: { paymentId: string }): ReactElement {
  return <RecordHistory entityId={paymentId} />;
}

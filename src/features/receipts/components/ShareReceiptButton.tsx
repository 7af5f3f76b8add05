import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import type {
  DownloadReceiptData,
  PaymentDetail,
} from '../../../shared/infrastructure/api/generated';
import { ShareDocumentButton } from '../../reports';

export function ShareReceiptButton({ payment }: { payment: PaymentDetail }): ReactElement {
  const { t } = useTranslation('reports');
  const route: DownloadReceiptData = {
    url: '/payments/{id}/receipt',
    path: { id: payment.id },
    query: { buildingId: useBuilding().id },
  };
  const baseName = `Receipt ${payment.receiptNumber} ${payment.flatLabel}`;

  return (
    <ShareDocumentButton
      label={t('shareReceipt')}
      download={{ route, baseName, extension: 'pdf' }}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import type { DownloadFlatStatementData } from '../../../shared/infrastructure/api/generated';
import { ShareDocumentIconButton } from '../../reports';

interface ShareStatementButtonProps {
  flatId: string;
  flatLabel: string;
}

/** An icon button for a screen header. */
export function ShareStatementButton({
  flatId,
  flatLabel,
}: ShareStatementButtonProps): ReactElement {
  const { t } = useTranslation('reports');
  const route: DownloadFlatStatementData = {
    url: '/flats/{id}/statement/pdf',
    path: { id: flatId },
    query: { buildingId: useBuilding().id },
  };

  return (
    <ShareDocumentIconButton
      label={t('shareStatement')}
      download={{ route, baseName: `Statement ${flatLabel}`, extension: 'pdf' }}
    />
  );
}

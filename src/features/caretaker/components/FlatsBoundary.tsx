import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../shared/i18n/useErrorMessage';
import { BuildingIllustration } from '../../../shared/ui/illustrations/BuildingIllustration';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { Skeleton } from '../../../shared/ui/states/Skeleton';
import { useSnapshot } from '../hooks/useSnapshot';
import { useSnapshotRefresh } from '../hooks/useSnapshotRefresh';
import { LargeButton } from './LargeButton';
import { PictureMessage } from './PictureMessage';

/** Renders `children` once the device has a list of flats, however old. */
export function FlatsBoundary({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation(['caretaker', 'common']);
  const getErrorMessage = useErrorMessage();
  const snapshot = useSnapshot();
  const { error, refetch } = useSnapshotRefresh();

  if (snapshot?.flats.length) {
    return children;
  }
  if (!snapshot && !error) {
    return (
      <ScrollContent>
        <Skeleton />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <PictureMessage
        illustration={BuildingIllustration}
        title={error ? t('common:loadFailed') : t('flats.emptyTitle')}
        message={error ? getErrorMessage(error) : t('flats.emptyMessage')}
      />
      <LargeButton label={t('common:retry')} icon={RefreshCw} variant="plain" onPress={refetch} />
    </ScrollContent>
  );
}

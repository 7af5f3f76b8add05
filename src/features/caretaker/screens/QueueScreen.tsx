import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../shared/i18n/useErrorMessage';
import { Text } from '../../../shared/ui/components/Text';
import { JobsIllustration } from '../../../shared/ui/illustrations/JobsIllustration';
import { CardList } from '../../../shared/ui/layout/CardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { CaretakerHeader } from '../components/CaretakerHeader';
import { LargeButton } from '../components/LargeButton';
import { PictureMessage } from '../components/PictureMessage';
import { QueueEntryRow } from '../components/QueueEntryRow';
import { isPending } from '../domain/queueEntry';
import { useCaretakerView } from '../hooks/useCaretakerView';
import { useQueueEntries } from '../hooks/useQueueEntries';
import { useSnapshotRefresh } from '../hooks/useSnapshotRefresh';

function SendNowButton(): ReactElement {
  const { t } = useTranslation('caretaker');
  const getErrorMessage = useErrorMessage();
  const { error, isFetching, refetch } = useSnapshotRefresh();

  return (
    <>
      {error && (
        <Text role="alert" size="large" color="warning">
          {getErrorMessage(error)}
        </Text>
      )}
      <LargeButton
        label={isFetching ? t('queue.sending') : t('queue.sendNow')}
        icon={CloudUpload}
        isDisabled={isFetching}
        onPress={refetch}
      />
    </>
  );
}

export function QueueScreen(): ReactElement {
  const { t } = useTranslation('caretaker');
  const { flats } = useCaretakerView();
  const entries = useQueueEntries();
  const pendingEntries = entries.filter(isPending);
  const hasPendingEntries = pendingEntries.length > 0;

  return (
    <Screen
      header={<CaretakerHeader title={t('queue.title')} />}
      footer={hasPendingEntries && <SendNowButton />}
    >
      <CardList
        items={[...entries.filter(entry => entry.status === 'rejected'), ...pendingEntries]}
        getKey={entry => entry.item.clientId}
        renderRow={entry => <QueueEntryRow entry={entry} flats={flats} />}
        header={
          hasPendingEntries ? (
            <Text size="large" className="pb-3">
              {t('queue.explanation')}
            </Text>
          ) : null
        }
        emptyState={
          <PictureMessage
            illustration={JobsIllustration}
            title={t('sync.sent')}
            message={t('queue.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

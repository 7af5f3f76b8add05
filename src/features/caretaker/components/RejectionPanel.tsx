import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorMessage } from '../../../shared/i18n/useErrorMessage';
import { Text } from '../../../shared/ui/components/Text';
import { useDisclosure } from '../../../shared/ui/hooks/useDisclosure';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';
import type { QueueEntry } from '../domain/queueEntry';
import { useCaretakerStore } from '../hooks/useCaretakerStore';
import { LargeButton } from './LargeButton';
import { QuestionSheet } from './QuestionSheet';

interface RejectionPanelProps {
  entry: QueueEntry;
  rejection: NonNullable<QueueEntry['rejection']>;
}

export function RejectionPanel({ entry, rejection }: RejectionPanelProps): ReactElement {
  const { t } = useTranslation(['caretaker', 'common']);
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const store = useCaretakerStore();
  const deleteSheet = useDisclosure();
  const isPhotoRefused = entry.item.type === 'problem' && entry.item.fileId === null;
  const canRetry = rejection.code !== 'reading_superseded';

  function showWriteFailure(): void {
    showToast(t('saveFailed'), 'error');
  }

  function deleteEntry(): void {
    store.queue
      .removeEntries(({ item }) => item.clientId === entry.item.clientId)
      .catch(showWriteFailure);
  }

  const deleteButton = { label: t('common:delete'), icon: Trash, variant: 'destructive' } as const;

  return (
    <View className="gap-2 bg-destructive-surface p-3">
      <Text size="large" weight="medium" color="destructive">
        {isPhotoRefused ? t('queue.photoRefused') : getErrorMessage(rejection)}
      </Text>
      {canRetry && (
        <LargeButton
          label={isPhotoRefused ? t('queue.sendWithoutPhoto') : t('queue.sendAgain')}
          icon={RefreshCw}
          variant="plain"
          onPress={() => store.retryEntry(entry).catch(showWriteFailure)}
        />
      )}
      <LargeButton {...deleteButton} onPress={deleteSheet.open} />
      {deleteSheet.isOpen && (
        <QuestionSheet
          title={t('queue.deleteTitle')}
          message={t('queue.deleteMessage')}
          action={{ ...deleteButton, onPress: deleteEntry }}
          onClose={deleteSheet.close}
        />
      )}
    </View>
  );
}

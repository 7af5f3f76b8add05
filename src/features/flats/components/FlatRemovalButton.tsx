import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatDetail } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { useFlatRemoval } from '../hooks/useFlatRemoval';

export function FlatRemovalButton({ flat }: { flat: FlatDetail }): ReactElement {
  const { t } = useTranslation('flats');
  const { isPending, removeLabel, confirmRemoval, restoreFlat } = useFlatRemoval(flat);

  if (flat.archived) {
    return (
      <Button
        variant="secondary"
        icon={ArchiveRestore}
        label={t('restore')}
        isLoading={isPending}
        onPress={restoreFlat}
      />
    );
  }
  return (
    <Button
      variant="destructiveOutline"
      icon={flat.hasHistory ? Archive : Trash}
      label={removeLabel}
      isLoading={isPending}
      onPress={confirmRemoval}
    />
  );
}

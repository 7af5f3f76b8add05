import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Month } from '../../../shared/domain/calendar';
import { formatUnits } from '../../../shared/domain/units';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { Button } from '../../../shared/ui/components/Button';
import { useIsOnline } from '../../../shared/ui/hooks/useIsOnline';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';

interface RemoveReadingButtonProps {
  flatLabel: string;
  month: Month;
  reading: number;
  onRemove: () => void;
}

export function RemoveReadingButton({
  flatLabel,
  month,
  reading,
  onRemove,
}: RemoveReadingButtonProps): ReactElement {
  const { t } = useTranslation('water');
  const { formatDate } = useFormatters();
  const requestConfirmation = useConfirmation();
  const isOnline = useIsOnline();
  const values = { flatLabel, month: formatDate(month, 'month'), reading: formatUnits(reading) };

  function confirmRemoval(): void {
    requestConfirmation({
      title: t('remove.title', values),
      message: t('remove.message', values),
      confirmLabel: t('remove.confirm'),
      isDestructive: true,
      onConfirm: onRemove,
    });
  }

  return (
    <Button
      variant="destructiveOutline"
      icon={Trash}
      label={t('remove.action', values)}
      isDisabled={!isOnline}
      onPress={confirmRemoval}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { Sheet } from './Sheet';

export interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: Confirmation & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {slideOut => (
        <>
          <Text size="row" color="muted-foreground" className="mb-2">
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => slideOut(confirmAction)}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={() => slideOut(onClose)}
          />
        </>
      )}
    </Sheet>
  );
}

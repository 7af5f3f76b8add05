import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createRequiredContext } from '../../application/createRequiredContext';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { Sheet } from './Sheet';

interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

const [Provider, useConfirmation] =
  createRequiredContext<(confirmation: Confirmation) => void>('ConfirmationProvider');

export { useConfirmation };

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  const requestConfirmation = useCallback((nextConfirmation: Confirmation) => {
    Keyboard.dismiss();
    setConfirmation(nextConfirmation);
  }, []);

  function closeSheet(): void {
    setConfirmation(null);
  }

  return (
    <Provider value={requestConfirmation}>
      {children}
      {confirmation && (
        <Sheet title={confirmation.title} onClose={closeSheet}>
          <Text size="row" color="muted-foreground" className="mb-2">
            {confirmation.message}
          </Text>
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.isDestructive ? 'destructive' : 'primary'}
            onPress={() => {
              closeSheet();
              confirmation.onConfirm();
            }}
          />
          <Button
            label={confirmation.cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={closeSheet}
          />
        </Sheet>
      )}
    </Provider>
  );
}

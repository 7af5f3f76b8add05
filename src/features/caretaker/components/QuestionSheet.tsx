import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../shared/ui/components/Text';
import { Sheet } from '../../../shared/ui/overlays/Sheet';
import { LargeButton, type LargeButtonProps } from './LargeButton';

interface QuestionSheetProps {
  title: string;
  message: string;
  action: LargeButtonProps;
  /** Replaces the default Keep button. */
  cancelAction?: Omit<LargeButtonProps, 'onPress'>;
  onClose: () => void;
}

/** A confirmation whose buttons have icons, for a caretaker who reads little. */
export function QuestionSheet({
  title,
  message,
  action,
  cancelAction,
  onClose,
}: QuestionSheetProps): ReactElement {
  const { t } = useTranslation('caretaker');

  function confirmAction(): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {slideOut => (
        <>
          <Text size="large" className="mb-2">
            {message}
          </Text>
          <LargeButton {...action} onPress={() => slideOut(confirmAction)} />
          <LargeButton
            label={t('keep')}
            icon={X}
            variant="plain"
            {...cancelAction}
            onPress={() => slideOut(onClose)}
          />
        </>
      )}
    </Sheet>
  );
}

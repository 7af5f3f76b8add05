import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Text } from '../../../shared/ui/components/Text';
import { Sheet } from '../../../shared/ui/overlays/Sheet';
import { LargeButton, type LargeButtonProps } from './LargeButton';

interface QuestionSheetProps {
  title: string;
  message: string;
  action: LargeButtonProps;
  cancelLabel: string;
  onClose: () => void;
}

/** A confirmation with the text and target sizes of caretaker mode. */
export function QuestionSheet({
  title,
  message,
  action,
  cancelLabel,
  onClose,
}: QuestionSheetProps): ReactElement {
  function confirmAction(): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text size="large" className="mb-2">
        {message}
      </Text>
      <LargeButton {...action} onPress={confirmAction} />
      <LargeButton label={cancelLabel} icon={X} variant="plain" onPress={onClose} />
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Text } from '../components/Text';

export interface Question {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface QuestionContentProps {
  question: Question;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The body of a sheet whose title is `question.title`. */
export function QuestionContent({
  question: { message, confirmLabel, cancelLabel, isDestructive },
  onConfirm,
  onCancel,
}: QuestionContentProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Text size="row" color="muted-foreground" className="mb-2">
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
}

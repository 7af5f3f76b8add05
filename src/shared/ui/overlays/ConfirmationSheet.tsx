import type { ReactElement } from 'react';
import { QuestionContent, type Question } from './QuestionContent';
import { Sheet } from './Sheet';

export interface Confirmation extends Question {
  onConfirm: () => void;
}

export function ConfirmationSheet({
  onConfirm,
  onClose,
  ...question
}: Confirmation & { onClose: () => void }): ReactElement {
  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={question.title} onClose={onClose}>
      {slideOut => (
        <QuestionContent
          question={question}
          onConfirm={() => slideOut(confirmAction)}
          onCancel={() => slideOut(onClose)}
        />
      )}
    </Sheet>
  );
}

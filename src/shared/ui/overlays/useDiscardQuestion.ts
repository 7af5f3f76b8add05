import { useTranslation } from 'react-i18next';
import type { Question } from './QuestionContent';

/** The question that precedes the loss of unsaved input. */
export function useDiscardQuestion(): Question {
  const { t } = useTranslation();

  return {
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    isDestructive: true,
  };
}

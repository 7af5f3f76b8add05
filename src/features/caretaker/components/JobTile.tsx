import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CaretakerJob } from '../../../shared/infrastructure/api/generated';
import { useDisclosure } from '../../../shared/ui/hooks/useDisclosure';
import { useAddItem } from '../hooks/useAddItem';
import { CheckTile } from './CheckTile';
import { JOB_ILLUSTRATIONS } from './illustrations';
import { QuestionSheet } from './QuestionSheet';

/** Undoing asks first, so that a double tap does not cancel the tick. */
export function JobTile({ job, isDone }: { job: CaretakerJob; isDone: boolean }): ReactElement {
  const { t } = useTranslation('caretaker');
  const { submitInput } = useAddItem();
  const undoSheet = useDisclosure();
  const label = t(`jobs.names.${job}`);

  return (
    <>
      <CheckTile
        role="checkbox"
        label={label}
        illustration={JOB_ILLUSTRATIONS[job]}
        illustrationWidth={122}
        isChecked={isDone}
        onPress={isDone ? undoSheet.open : () => submitInput({ item: { type: 'tick', job } })}
      />
      {undoSheet.isOpen && (
        <QuestionSheet
          title={label}
          message={t('jobs.undoQuestion')}
          action={{
            label: t('jobs.undo'),
            icon: Undo2,
            variant: 'destructive',
            onPress: () => submitInput({ item: { type: 'tick_undo', job } }),
          }}
          onClose={undoSheet.close}
        />
      )}
    </>
  );
}

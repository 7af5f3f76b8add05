import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemIllustration } from '../../../shared/ui/illustrations/ProblemIllustration';
import { Screen } from '../../../shared/ui/layout/Screen';
import { CaretakerHeader } from '../components/CaretakerHeader';
import { ProblemRow } from '../components/ProblemRow';
import { SyncedList } from '../components/SyncedList';
import { useCaretakerView } from '../hooks/useCaretakerView';

export function ProblemsScreen(): ReactElement {
  const { t } = useTranslation('caretaker');
  const { problems } = useCaretakerView();

  return (
    <Screen header={<CaretakerHeader title={t('problem.listTitle')} />}>
      <SyncedList
        items={problems}
        renderRow={problem => <ProblemRow problem={problem} />}
        emptyMessage={{
          illustration: ProblemIllustration,
          title: t('problem.emptyTitle'),
          message: t('problem.emptyMessage'),
        }}
      />
    </Screen>
  );
}

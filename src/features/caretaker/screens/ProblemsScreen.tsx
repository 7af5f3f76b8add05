import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProblemIllustration } from '../../../shared/ui/illustrations/ProblemIllustration';
import { CardList } from '../../../shared/ui/layout/CardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { CaretakerHeader } from '../components/CaretakerHeader';
import { PictureMessage } from '../components/PictureMessage';
import { ProblemRow } from '../components/ProblemRow';
import { SyncBanner } from '../components/SyncBanner';
import { useCaretakerView } from '../hooks/useCaretakerView';
import { useSnapshotRefresh } from '../hooks/useSnapshotRefresh';

export function ProblemsScreen(): ReactElement {
  const { t } = useTranslation('caretaker');
  const { problems } = useCaretakerView();
  useSnapshotRefresh();

  return (
    <Screen header={<CaretakerHeader title={t('problem.listTitle')} />}>
      <CardList
        canRefresh
        items={problems}
        getKey={problem => problem.id}
        renderRow={problem => <ProblemRow problem={problem} />}
        header={
          <View className="pb-3">
            <SyncBanner />
          </View>
        }
        emptyState={
          <PictureMessage
            illustration={ProblemIllustration}
            title={t('problem.emptyTitle')}
            message={t('problem.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

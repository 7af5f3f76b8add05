import FileUp from 'lucide-react-native/icons/file-up';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui/components/Button';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { ErrorNotice } from '../../../shared/ui/states/ErrorNotice';
import { Skeleton } from '../../../shared/ui/states/Skeleton';
import { StatementReview } from '../components/StatementReview';
import { useStatementFile } from '../hooks/useStatementFile';

export function BankStatementScreen(): ReactElement {
  const { t } = useTranslation('imports');
  const file = useStatementFile();
  if (file.preview) {
    return <StatementReview preview={file.preview} file={file} />;
  }

  return (
    <Screen
      header={<ScreenHeader title={t('statement.title')} />}
      footer={
        <>
          <ErrorNotice error={file.error} />
          <Button
            icon={FileUp}
            label={t('chooseFile')}
            isLoading={file.isReading}
            onPress={file.pickFile}
          />
        </>
      }
    >
      <ScrollContent>
        {file.isReading ? (
          <Skeleton hasSummary />
        ) : (
          <EmptyState
            icon={Landmark}
            title={t('statement.emptyTitle')}
            message={t('statement.emptyMessage')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

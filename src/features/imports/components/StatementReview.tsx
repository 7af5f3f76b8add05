import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { BankStatementPreview } from '../../../shared/infrastructure/api/generated';
import { IconButton } from '../../../shared/ui/components/IconButton';
import { Notice } from '../../../shared/ui/components/Notice';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { CardList } from '../../../shared/ui/layout/CardList';
import { ErrorNotice } from '../../../shared/ui/states/ErrorNotice';
import type { StatementFile } from '../hooks/useStatementFile';
import { useStatementReview } from '../hooks/useStatementReview';
import { StatementFilters } from './StatementFilters';
import { StatementSummary } from './StatementSummary';
import { TransactionRow } from './TransactionRow';
import { TransactionSheet } from './TransactionSheet';

interface StatementReviewProps {
  preview: BankStatementPreview;
  file: StatementFile;
}

export function StatementReview({ preview, file }: StatementReviewProps): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const { formatDate } = useFormatters();
  const review = useStatementReview(preview, file);
  const { openRow, selectedCount } = review;
  const canChangeFile = !review.isDirty && !review.mutation.isPending && !file.isReading;
  const period = t('statement.period', {
    firstDate: formatDate(preview.rows[0]?.date ?? '', 'dayMonth'),
    lastDate: formatDate(preview.rows.at(-1)?.date ?? ''),
  });

  return (
    <FormScreen
      hasOwnScrolling
      title={t('statement.title')}
      subtitle={period}
      action={
        canChangeFile && (
          <IconButton
            hasOutline
            icon={FileUp}
            label={t('statement.changeFile')}
            onPress={file.pickFile}
          />
        )
      }
      form={review}
      submitLabel={
        selectedCount > 0 ? t('statement.confirm', { count: selectedCount }) : t('common:done')
      }
      offlineMessage={t('statement.offline')}
    >
      <CardList
        header={
          <View className="gap-2">
            <ErrorNotice error={file.error} />
            <StatementSummary preview={preview} />
            <StatementFilters review={review} />
          </View>
        }
        items={review.visibleRows}
        getKey={row => row.fingerprint}
        renderRow={row => (
          <TransactionRow
            row={row}
            flats={preview.flats}
            onToggle={() => review.selectRows([row], !row.isSelected)}
            onPress={() => review.setOpenRow(row)}
          />
        )}
        emptyState={<Notice icon={ListChecks} message={t(`statement.empty.${review.status}`)} />}
      />
      {openRow && (
        <TransactionSheet
          row={openRow}
          flats={preview.flats}
          onChoose={decision => review.chooseDecision(openRow, decision)}
          onClose={() => review.setOpenRow(undefined)}
        />
      )}
    </FormScreen>
  );
}

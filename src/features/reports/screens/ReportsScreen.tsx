import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterChips } from '../../../shared/ui/components/FilterChips';
import { MonthSelector } from '../../../shared/ui/components/MonthSelector';
import { SegmentedControl } from '../../../shared/ui/components/SegmentedControl';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { ReportOverview } from '../components/ReportOverview';
import { ShareDocumentButton } from '../components/ShareDocumentButton';
import { useReportsScreen } from '../hooks/useReportsScreen';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const model = useReportsScreen();
  const { selection, isMonthly } = model;

  const monthSelector = <MonthSelector value={selection.month} onChange={model.setMonth} />;
  const footer = (
    <>
      {!isMonthly && (
        <ShareDocumentButton
          variant="secondary"
          icon={FileSpreadsheet}
          label={t('exportWorkbook')}
          download={model.workbookDownload}
        />
      )}
      <ShareDocumentButton label={t('sharePdf')} download={model.reportDownload} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('title')} action={isMonthly && monthSelector} />}
      footer={footer}
    >
      <View className="px-5 pb-2">
        <SegmentedControl {...model.kindChoice} />
      </View>
      {isMonthly && model.blockChoice && <FilterChips {...model.blockChoice} />}
      {!isMonthly && <FilterChips {...model.yearChoice} />}
      <QueryBoundary query={model.query} skeleton={{ hasSummary: true, rowCount: 4 }}>
        {summary => <ReportOverview summary={summary} selection={selection} />}
      </QueryBoundary>
    </Screen>
  );
}

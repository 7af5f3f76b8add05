import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import { useErrorMessage } from '../../../shared/i18n/useErrorMessage';
import type {
  BulkPaymentResult,
  FlatCollection,
} from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Notice } from '../../../shared/ui/components/Notice';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { CardList } from '../../../shared/ui/layout/CardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';

interface QuickCollectResultsProps {
  flats: FlatCollection[];
  results: BulkPaymentResult[];
}

/** Lists the refused flats with their reasons, then the recorded ones. */
export function QuickCollectResults({ flats, results }: QuickCollectResultsProps): ReactElement {
  const { t } = useTranslation(['collections', 'common']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const rows = flats.map((flat, index) => ({ ...flat, errorCode: results[index]?.errorCode }));
  const failedRows = rows.filter(row => row.errorCode);
  const recordedRows = rows.filter(row => !row.errorCode);

  return (
    <Screen
      header={<ScreenHeader title={t('quickCollect.title')} />}
      footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
    >
      <View className="px-5 pb-3">
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('quickCollect.partialTitle', {
            recordedCount: recordedRows.length,
            totalCount: rows.length,
          })}
          message={t('quickCollect.partialMessage')}
        />
      </View>
      <CardList
        items={[...failedRows, ...recordedRows]}
        getKey={row => row.flatId}
        renderRow={({ flatLabel, remainingAmount, errorCode }) => (
          <ListRow
            title={flatLabel}
            subtitle={
              errorCode ? getErrorMessage({ code: errorCode }) : formatAmount(remainingAmount)
            }
            trailing={
              errorCode ? (
                <StatusChip tone="destructive" icon={X} label={t('quickCollect.failed')} />
              ) : (
                <StatusChip tone="success" icon={Check} label={t('quickCollect.succeeded')} />
              )
            }
          />
        )}
      />
    </Screen>
  );
}

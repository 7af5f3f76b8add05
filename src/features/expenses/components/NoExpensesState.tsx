import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { useIsOnline } from '../../../shared/ui/hooks/useIsOnline';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import type { ExpensesViewModel } from '../hooks/useExpensesScreen';

export function NoExpensesState({
  month,
  isAdmin,
  canRepeat,
  openAddForm,
  openRepeatForm,
}: ExpensesViewModel): ReactElement {
  const { t } = useTranslation('expenses');
  const monthName = useFormatters().formatDate(month, 'month');
  const isDisabled = !useIsOnline();

  return (
    <ScrollContent canRefresh>
      <View className="my-auto">
        <EmptyState
          icon={ReceiptText}
          title={t('empty.title')}
          message={t(isAdmin ? 'empty.adminMessage' : 'empty.residentMessage', {
            month: monthName,
          })}
          action={
            isAdmin ? { label: t('add'), icon: Plus, isDisabled, onPress: openAddForm } : undefined
          }
        />
        {canRepeat && (
          <View className="-mt-5">
            <TextButton
              label={t('repeat.title')}
              isDisabled={isDisabled}
              onPress={openRepeatForm}
            />
          </View>
        )}
      </View>
    </ScrollContent>
  );
}

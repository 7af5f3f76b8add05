import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import { Card } from '../../../shared/ui/components/Card';
import { Overline } from '../../../shared/ui/components/Overline';
import { Text } from '../../../shared/ui/components/Text';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { AmountField } from '../../../shared/ui/forms/AmountField';
import type { ClaimFormModel } from '../hooks/useClaimForm';

export function PayAmountCard({ form }: { form: ClaimFormModel }): ReactElement {
  const { t } = useTranslation('claims');
  const [isEditing, setIsEditing] = useState(false);
  if (form.amount === 0 && !isEditing) {
    setIsEditing(true);
  }

  return (
    <Card>
      {isEditing ? (
        <AmountField
          isProminent
          control={form.control}
          name="amount"
          label={t('pay.amount')}
          hint={t('pay.amountHint')}
        />
      ) : (
        <View className="-mb-2 items-center pt-1">
          <Overline>{t('pay.amount')}</Overline>
          <Text size="display" weight="bold" maxFontSizeMultiplier={1.2}>
            {formatAmount(form.amount)}
          </Text>
          <TextButton label={t('pay.changeAmount')} onPress={() => setIsEditing(true)} />
        </View>
      )}
    </Card>
  );
}

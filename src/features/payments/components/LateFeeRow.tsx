import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { formatAmount, formatRupees, parseValidAmount } from '../../../shared/domain/money';
import { Button } from '../../../shared/ui/components/Button';
import { Text } from '../../../shared/ui/components/Text';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { AmountField } from '../../../shared/ui/forms/AmountField';
import { useDisclosure } from '../../../shared/ui/hooks/useDisclosure';
import { Sheet } from '../../../shared/ui/overlays/Sheet';
import type { LateFeeOverride } from '../hooks/useLateFeeOverride';

function LateFeeSheet({
  lateFee,
  onClose,
}: {
  lateFee: LateFeeOverride;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const hasFee = lateFee.amount > 0;
  const form = useForm({ defaultValues: { amount: hasFee ? formatRupees(lateFee.amount) : '' } });

  function applyAmount(amount: number): void {
    lateFee.setAmount(amount);
    onClose();
  }

  return (
    <Sheet title={t('lateFee.title')} isDirty={form.formState.isDirty} onClose={onClose}>
      {slideOut => (
        <>
          <AmountField
            isProminent
            canBeZero
            control={form.control}
            name="amount"
            label={t('lateFee.amount')}
            hint={t('lateFee.hint')}
          />
          <Button
            label={t('common:done')}
            onPress={form.handleSubmit(({ amount }) =>
              slideOut(() => applyAmount(parseValidAmount(amount))),
            )}
          />
          {hasFee && (
            <Button
              variant="secondary"
              label={t('lateFee.waive')}
              onPress={() => slideOut(() => applyAmount(0))}
            />
          )}
        </>
      )}
    </Sheet>
  );
}

/** The negative margin keeps the row as short as its neighbours, with a full-height touch target. */
export function LateFeeRow({ lateFee }: { lateFee: LateFeeOverride }): ReactElement {
  const { t } = useTranslation('payments');
  const { fontScale } = useWindowDimensions();
  const sheet = useDisclosure();
  const hasFeeLine = lateFee.amount > 0 || lateFee.balanceChange !== 0;

  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      {hasFeeLine && <Text color="muted-foreground">{t('lateFee.title')}</Text>}
      <View className={`max-w-full ${fontScale > 1 ? '' : '-my-3'}`}>
        <TextButton label={t(hasFeeLine ? 'lateFee.change' : 'lateFee.add')} onPress={sheet.open} />
      </View>
      {hasFeeLine && (
        <Text weight="medium" className="grow text-right">
          {formatAmount(lateFee.unpaidAmount)}
        </Text>
      )}
      {sheet.isOpen && <LateFeeSheet lateFee={lateFee} onClose={sheet.close} />}
    </View>
  );
}

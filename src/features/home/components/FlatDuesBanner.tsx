import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { ResidentFlat } from '../../../shared/infrastructure/api/generated';
import {
  AmountBanner,
  BannerLine,
  type BannerChip,
} from '../../../shared/ui/components/AmountBanner';
import { Button } from '../../../shared/ui/components/Button';
import { Text } from '../../../shared/ui/components/Text';
import { useCurrentMonth, useToday } from '../../../shared/ui/hooks/useToday';
import { useDueLines } from '../../payments';

interface FlatDuesBannerProps {
  flat: ResidentFlat;
  hasFlatLabel: boolean;
}

function useStatusChip({ dueDate, payableAmount }: ResidentFlat): BannerChip {
  const { t } = useTranslation('home');
  const { formatDate } = useFormatters();
  const today = useToday();

  if (dueDate === null) {
    return { label: t('paid'), icon: Check };
  }
  if (payableAmount === 0) {
    return { label: t('markedPaid'), icon: Hourglass };
  }
  const date = formatDate(dueDate, 'dayMonth');
  return dueDate < today
    ? { label: t('wasDueOn', { date }), icon: ClockAlert }
    : { label: t('dueOn', { date }) };
}

export function FlatDuesBanner({ flat, hasFlatLabel }: FlatDuesBannerProps): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const chip = useStatusChip(flat);
  const dueLines = useDueLines(flat.unpaidDues, useCurrentMonth());
  const { flatId, unpaidAmount, payableAmount, advanceAmount } = flat;
  const advanceLines =
    advanceAmount > 0 ? [{ key: 'advance', label: t('advance'), amount: advanceAmount }] : [];
  const openPay = (): void => navigation.navigate('Pay', { flatId });

  return (
    <AmountBanner
      label={joinDetails(t('youOwe'), hasFlatLabel && flat.flatLabel)}
      amount={unpaidAmount}
      chip={chip}
    >
      <View className="gap-1">
        {unpaidAmount === 0 && <Text color="banner-foreground">{t('nothingDue')}</Text>}
        {[...dueLines, ...advanceLines].map(line => (
          <BannerLine key={line.key} label={line.label} amount={line.amount} />
        ))}
      </View>
      {payableAmount > 0 && (
        <Button
          variant="banner"
          label={t('pay', { amount: formatAmount(payableAmount) })}
          onPress={openPay}
        />
      )}
      {unpaidAmount === 0 && (
        <Button variant="bannerOutline" label={t('payAdvance')} onPress={openPay} />
      )}
    </AmountBanner>
  );
}

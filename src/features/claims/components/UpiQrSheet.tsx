import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import { QrCode } from '../../../shared/ui/components/QrCode';
import { Text } from '../../../shared/ui/components/Text';
import { Sheet } from '../../../shared/ui/overlays/Sheet';
import { LIGHT_COLORS } from '../../../shared/ui/theme/tokens';
import { ANY_UPI_APP, buildUpiLink, type UpiPayment } from '../domain/upiLink';

const QR_SIZE = 200;

interface UpiQrSheetProps {
  payment: UpiPayment;
  onClose: () => void;
}

/** The code keeps the light colours in dark mode, because some scanners cannot read an inverted one. */
export function UpiQrSheet({ payment, onClose }: UpiQrSheetProps): ReactElement {
  const { t } = useTranslation('claims');

  return (
    <Sheet title={t('pay.qrTitle', { amount: formatAmount(payment.amount) })} onClose={onClose}>
      <View
        accessible
        role="img"
        aria-label={t('pay.qrLabel', { upiId: payment.upiId })}
        className="self-center rounded-2xl border border-border p-5"
        style={{ backgroundColor: LIGHT_COLORS.card }}
      >
        <QrCode value={buildUpiLink(ANY_UPI_APP, payment)} size={QR_SIZE} />
      </View>
      <Text size="row" weight="bold" className="text-center">
        {payment.upiId}
      </Text>
      <Text color="muted-foreground" className="text-center">
        {t('pay.qrHint')}
      </Text>
    </Sheet>
  );
}

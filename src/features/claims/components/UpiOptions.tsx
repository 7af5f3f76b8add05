import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/ui/components/Button';
import { RowGroup } from '../../../shared/ui/components/Card';
import { Icon } from '../../../shared/ui/components/Icon';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Notice } from '../../../shared/ui/components/Notice';
import { PillButton } from '../../../shared/ui/components/PillButton';
import { Text } from '../../../shared/ui/components/Text';
import type { UpiPayment } from '../domain/upiLink';
import type { PayViewModel } from '../hooks/usePayScreen';
import { UpiQrSheet } from './UpiQrSheet';

type UpiOptionsProps = Pick<PayViewModel, 'apps' | 'openApp' | 'copyUpiId' | 'qrSheet'> & {
  payment: UpiPayment;
};

export function UpiOptions({
  payment,
  apps,
  openApp,
  copyUpiId,
  qrSheet,
}: UpiOptionsProps): ReactElement {
  const { t } = useTranslation(['claims', 'common']);
  const hasNoApp = apps?.length === 0;

  return (
    <>
      {hasNoApp && (
        <Notice
          tone="warning"
          icon={Smartphone}
          title={t('pay.noAppTitle')}
          message={t('pay.noAppMessage')}
        />
      )}
      {apps?.map((app, index) => (
        <Button
          key={app.baseUrl}
          variant={index === 0 ? 'primary' : 'secondary'}
          icon={Smartphone}
          label={app.name ? t('pay.openNamedApp', { name: app.name }) : t('pay.openApp')}
          onPress={() => openApp(app)}
        />
      ))}
      <RowGroup>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-4 py-2.5">
          <View className="max-w-full">
            <Text size="caption" color="muted-foreground">
              {t('upiId.label')}
            </Text>
            <Text selectable size="row" weight="medium" maxFontSizeMultiplier={1.6}>
              {payment.upiId}
            </Text>
          </View>
          <PillButton
            icon={Copy}
            label={t('common:copy')}
            onPress={() => copyUpiId(payment.upiId)}
          />
        </View>
        <ListRow
          title={t('pay.showQr')}
          leading={<Icon source={QrCode} />}
          onPress={qrSheet.open}
        />
      </RowGroup>
      {!hasNoApp && <Text color="muted-foreground">{t('pay.refusalHint')}</Text>}
      {qrSheet.isOpen && <UpiQrSheet payment={payment} onClose={qrSheet.close} />}
    </>
  );
}

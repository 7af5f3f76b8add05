import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { BillDetail } from '../components/BillDetail';

export function WaterBillScreen({ route }: StaticScreenProps<{ billId: string }>): ReactElement {
  const { t } = useTranslation('water');

  return (
    <Screen header={<ScreenHeader title={t('bill.title')} />}>
      <BillDetail billId={route.params.billId} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Equal from 'lucide-react-native/icons/equal';
import Gauge from 'lucide-react-native/icons/gauge';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PillButton } from '../../../shared/ui/components/PillButton';
import { useDisclosure } from '../../../shared/ui/hooks/useDisclosure';
import { OptionSheet } from '../../../shared/ui/overlays/OptionSheet';
import { useMeterSettingMutation } from '../hooks/useMeterSettingMutation';

function SplitMethodSelector({ hasMeters }: { hasMeters: boolean }): ReactElement {
  const { t } = useTranslation('water');
  const sheet = useDisclosure();
  const mutation = useMeterSettingMutation();
  const label = hasMeters ? t('method.metered') : t('method.equal');

  return (
    <>
      <PillButton
        label={label}
        accessibilityLabel={`${t('method.title')}: ${label}`}
        icon={hasMeters ? Gauge : Equal}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          label={t('method.title')}
          options={[
            { value: true, label: t('method.meteredOption'), icon: Gauge },
            { value: false, label: t('method.equalOption'), icon: Equal },
          ]}
          value={hasMeters}
          onChange={mutation.submitInput}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

/** `hasMeters` is omitted for a posted month, which the setting no longer affects. */
export function WaterToolbar({ hasMeters }: { hasMeters?: boolean }): ReactElement {
  const { t } = useTranslation('water');
  const navigation = useNavigation();

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {hasMeters !== undefined && <SplitMethodSelector hasMeters={hasMeters} />}
      <PillButton
        label={t('bills.title')}
        icon={ReceiptText}
        onPress={() => navigation.navigate('WaterBills')}
      />
    </View>
  );
}

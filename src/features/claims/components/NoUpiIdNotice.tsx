import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { Button } from '../../../shared/ui/components/Button';
import { Notice } from '../../../shared/ui/components/Notice';

export function NoUpiIdNotice(): ReactElement {
  const { t } = useTranslation('claims');
  const navigation = useNavigation();
  const { role } = useBuilding();

  return (
    <>
      <Notice
        tone="warning"
        icon={AtSign}
        title={t('pay.noIdTitle')}
        message={t('pay.noIdMessage')}
      />
      {role === 'admin' && (
        <Button
          variant="secondary"
          label={t('upiId.add')}
          onPress={() => navigation.navigate('UpiId')}
        />
      )}
    </>
  );
}

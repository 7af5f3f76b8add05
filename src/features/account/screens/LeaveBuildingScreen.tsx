import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { RowGroup } from '../../../shared/ui/components/Card';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { useMembersQuery } from '../../members';
import { ExplanationRow } from '../components/ExplanationRow';
import { useLeaveBuilding } from '../hooks/useLeaveBuilding';

function LastAdminWarning(): ReactElement | null {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const admins = useMembersQuery().data?.items.filter(({ role }) => role === 'admin');
  if (admins?.length !== 1) {
    return null;
  }

  return (
    <RowGroup>
      <ListRow
        title={t('leave.lastAdmin.title')}
        subtitle={t('leave.lastAdmin.text')}
        leading={<IconTile icon={UserRoundCog} tone="warning" />}
        onPress={() => navigation.navigate('AppointAdmin')}
      />
    </RowGroup>
  );
}

export function LeaveBuildingScreen(): ReactElement {
  const { t } = useTranslation('account');
  const building = useBuilding();
  const form = useLeaveBuilding();

  return (
    <FormScreen
      title={t('leave.title')}
      subtitle={building.name}
      form={form}
      submitLabel={t('leave.title')}
      submitVariant="destructive"
      offlineMessage={t('leave.offline')}
    >
      {building.role === 'admin' && <LastAdminWarning />}
      <RowGroup>
        <ExplanationRow
          icon={BellOff}
          title={t('leave.access.title')}
          text={t('leave.access.text')}
        />
        {building.flats.length > 0 && (
          <ExplanationRow
            icon={ReceiptIndianRupee}
            title={t('leave.dues.title')}
            text={t('leave.dues.text')}
          />
        )}
        <ExplanationRow
          icon={KeyRound}
          title={t('leave.rejoin.title')}
          text={t('leave.rejoin.text')}
        />
      </RowGroup>
    </FormScreen>
  );
}

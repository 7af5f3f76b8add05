import { useNavigation } from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contract } from '../../../shared/infrastructure/api/generated';
import { RowGroup } from '../../../shared/ui/components/Card';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { AttachmentRow } from '../../files';

/** The contract's document, vendor and renewal, each of which is optional. */
export function ContractLinks({ contract }: { contract: Contract }): ReactElement | null {
  const { t } = useTranslation('contracts');
  const navigation = useNavigation();
  const { fileId, vendorId, vendorName, renewalId } = contract;
  if (!fileId && !vendorId && !renewalId) {
    return null;
  }

  return (
    <RowGroup>
      {fileId !== null && <AttachmentRow fileId={fileId} title={contract.title} />}
      {vendorId !== null && vendorName !== null && (
        <ListRow
          title={vendorName}
          subtitle={t('vendorHint')}
          leading={<IconTile icon={HardHat} />}
          onPress={() => navigation.navigate('Vendor', { vendorId })}
        />
      )}
      {renewalId !== null && (
        <ListRow
          title={t('openRenewal')}
          leading={<IconTile icon={RefreshCw} tone="accent" />}
          onPress={() => navigation.navigate('Contract', { contractId: renewalId })}
        />
      )}
    </RowGroup>
  );
}

import { useNavigation } from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import type { MaintenanceRequest } from '../../../shared/infrastructure/api/generated';
import { CallButton } from '../../../shared/ui/components/CallButton';
import { RowGroup } from '../../../shared/ui/components/Card';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { AttachmentRow } from '../../files';

/** The photo, vendor and cost, for those that the request has. */
export function RequestLinks({ request }: { request: MaintenanceRequest }): ReactElement | null {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const { fileId, vendor, cost, expense } = request;
  if (!fileId && !vendor && cost === null) {
    return null;
  }

  return (
    <RowGroup>
      {fileId ? <AttachmentRow fileId={fileId} title={t('photo')} /> : null}
      {vendor && (
        <ListRow
          title={vendor.name}
          subtitle={vendor.trade}
          leading={<IconTile icon={HardHat} />}
          trailing={vendor.phone ? <CallButton name={vendor.name} phone={vendor.phone} /> : null}
        />
      )}
      {cost !== null && (
        <ListRow
          title={formatAmount(cost)}
          subtitle={expense ? t('cost.linked') : t('cost.unlinked')}
          leading={<IconTile icon={ReceiptText} />}
          onPress={
            expense
              ? () => navigation.navigate('Expense', { expenseId: expense.id }, { pop: true })
              : undefined
          }
        />
      )}
    </RowGroup>
  );
}

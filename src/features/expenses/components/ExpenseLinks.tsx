import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExpenseDetail } from '../../../shared/infrastructure/api/generated';
import { RowGroup } from '../../../shared/ui/components/Card';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { AttachmentRow } from '../../files';

/** The expense's bill and request, each of which is optional. */
export function ExpenseLinks({ expense }: { expense: ExpenseDetail }): ReactElement | null {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const { fileId, request } = expense;
  if (!fileId && !request) {
    return null;
  }

  return (
    <RowGroup>
      {fileId !== null && <AttachmentRow fileId={fileId} title={t('bill')} />}
      {request && (
        <ListRow
          title={request.title}
          subtitle={t(`requestSources.${request.source}`)}
          leading={<IconTile icon={Link} />}
          onPress={() => navigation.navigate('Request', { requestId: request.id })}
        />
      )}
    </RowGroup>
  );
}

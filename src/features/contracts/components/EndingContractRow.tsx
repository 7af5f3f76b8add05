import { useNavigation } from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { EndingContract } from '../../../shared/infrastructure/api/generated';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';

export function EndingContractRow({ contract }: { contract: EndingContract }): ReactElement {
  const { t } = useTranslation('contracts');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { id, title, endDate, remainingDayCount } = contract;

  return (
    <ListRow
      title={
        remainingDayCount === 0
          ? t('endsToday', { title })
          : t('endsIn', { title, count: remainingDayCount })
      }
      subtitle={formatDate(endDate)}
      leading={<IconTile icon={FileClock} tone="warning" />}
      onPress={() => navigation.navigate('Contract', { contractId: id })}
    />
  );
}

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
  const hasEnded = remainingDayCount < 0;

  function getRowTitle(): string {
    if (remainingDayCount === 0) {
      return t('endsToday', { title });
    }
    return t(hasEnded ? 'endedAgo' : 'endsIn', { title, count: Math.abs(remainingDayCount) });
  }

  return (
    <ListRow
      title={getRowTitle()}
      subtitle={formatDate(endDate)}
      leading={<IconTile icon={FileClock} tone={hasEnded ? 'destructive' : 'warning'} />}
      onPress={() => navigation.navigate('Contract', { contractId: id })}
    />
  );
}

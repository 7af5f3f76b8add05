import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/ui/components/Card';
import { IconButton } from '../../../shared/ui/components/IconButton';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { FlatAccessSection } from '../components/FlatAccessSection';
import { FlatRemovalButton } from '../components/FlatRemovalButton';
import { FlatSummaryCard } from '../components/FlatSummaryCard';
import { OwnFlatButton } from '../components/OwnFlatButton';
import { useFlatQuery } from '../hooks/queries';

export function FlatScreen({ route }: StaticScreenProps<{ flatId: string }>): ReactElement {
  const { t } = useTranslation('flats');
  const navigation = useNavigation();
  const query = useFlatQuery(route.params.flatId);

  const editButton = query.data && !query.data.archived && (
    <IconButton
      hasOutline
      icon={Pencil}
      label={t('edit')}
      onPress={() => navigation.navigate('EditFlat', { flat: query.data })}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('flat')} action={editButton} />}>
      <QueryBoundary query={query} skeleton={{ hasSummary: true, rowCount: 2 }}>
        {flat => (
          <ScrollContent canRefresh>
            <FlatSummaryCard flat={flat} />
            <RowGroup>
              <ListRow
                title={t('statement')}
                leading={<IconTile icon={ScrollText} />}
                onPress={() => navigation.navigate('FlatStatement', { flatId: flat.id })}
              />
              <ListRow
                title={t('payments')}
                leading={<IconTile icon={ReceiptIndianRupee} />}
                onPress={() => navigation.navigate('PaymentHistory', { flat })}
              />
            </RowGroup>
            <FlatAccessSection flat={flat} />
            <OwnFlatButton flat={flat} />
            <FlatRemovalButton flat={flat} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}

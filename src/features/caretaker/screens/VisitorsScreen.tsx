import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../shared/ui/components/Text';
import { Screen } from '../../../shared/ui/layout/Screen';
import { CaretakerHeader } from '../components/CaretakerHeader';
import { FlatGrid } from '../components/FlatGrid';
import { FlatsBoundary } from '../components/FlatsBoundary';
import { LargeRow } from '../components/LargeRow';
import { useCaretakerView } from '../hooks/useCaretakerView';

export function VisitorsScreen(): ReactElement {
  const { t } = useTranslation('caretaker');
  const navigation = useNavigation();
  const { flats, visitors } = useCaretakerView();

  return (
    <Screen header={<CaretakerHeader title={t('home.visitors')} />}>
      <FlatsBoundary>
        <FlatGrid
          flats={flats}
          header={
            <>
              <LargeRow
                icon={UsersRound}
                label={t('visitors.today')}
                count={visitors.length}
                onPress={() => navigation.navigate('CaretakerVisitorLog')}
              />
              <Text role="heading" size="heading" weight="bold">
                {t('visitors.whichFlat')}
              </Text>
            </>
          }
          onSelect={flat =>
            navigation.navigate('CaretakerAddVisitor', { flatId: flat.id, flatLabel: flat.label })
          }
        />
      </FlatsBoundary>
    </Screen>
  );
}

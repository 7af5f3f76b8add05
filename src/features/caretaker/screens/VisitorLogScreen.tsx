import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { VisitorsIllustration } from '../../../shared/ui/illustrations/VisitorsIllustration';
import { CardList } from '../../../shared/ui/layout/CardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { CaretakerHeader } from '../components/CaretakerHeader';
import { PURPOSE_ILLUSTRATIONS } from '../components/illustrations';
import { LargeButton } from '../components/LargeButton';
import { PictureMessage } from '../components/PictureMessage';
import { PictureRow } from '../components/PictureRow';
import { SyncBanner } from '../components/SyncBanner';
import { useCaretakerView } from '../hooks/useCaretakerView';
import { useSnapshotRefresh } from '../hooks/useSnapshotRefresh';

export function VisitorLogScreen(): ReactElement {
  const { t } = useTranslation('caretaker');
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const { visitors } = useCaretakerView();
  useSnapshotRefresh();

  return (
    <Screen
      header={<CaretakerHeader title={t('visitors.today')} count={String(visitors.length)} />}
      footer={<LargeButton label={t('visitors.add')} icon={Plus} onPress={navigation.goBack} />}
    >
      <CardList
        canRefresh
        items={visitors}
        getKey={visitor => visitor.id}
        renderRow={({ flatLabel, name, purpose, at }) => (
          <PictureRow
            illustration={PURPOSE_ILLUSTRATIONS[purpose]}
            title={joinDetails(flatLabel, name)}
            subtitle={joinDetails(t(`visitors.purposes.${purpose}`), formatTime(at))}
          />
        )}
        header={
          <View className="pb-3">
            <SyncBanner />
          </View>
        }
        emptyState={
          <PictureMessage
            illustration={VisitorsIllustration}
            title={t('visitors.emptyTitle')}
            message={t('visitors.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

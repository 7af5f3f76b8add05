import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { VisitorsIllustration } from '../../../shared/ui/illustrations/VisitorsIllustration';
import { Screen } from '../../../shared/ui/layout/Screen';
import { CaretakerHeader } from '../components/CaretakerHeader';
import { PURPOSE_ILLUSTRATIONS } from '../components/illustrations';
import { LargeButton } from '../components/LargeButton';
import { PictureRow } from '../components/PictureRow';
import { SyncedList } from '../components/SyncedList';
import { useCaretakerView } from '../hooks/useCaretakerView';

export function VisitorLogScreen(): ReactElement {
  const { t } = useTranslation('caretaker');
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const { visitors } = useCaretakerView();

  return (
    <Screen
      header={<CaretakerHeader title={t('visitors.today')} count={String(visitors.length)} />}
      footer={<LargeButton label={t('visitors.add')} icon={Plus} onPress={navigation.goBack} />}
    >
      <SyncedList
        items={visitors}
        renderRow={({ flatLabel, name, purpose, at }) => (
          <PictureRow
            illustration={PURPOSE_ILLUSTRATIONS[purpose]}
            title={joinDetails(flatLabel, name)}
            subtitle={joinDetails(t(`visitors.purposes.${purpose}`), formatTime(at))}
          />
        )}
        emptyMessage={{
          illustration: VisitorsIllustration,
          title: t('visitors.emptyTitle'),
          message: t('visitors.emptyMessage'),
        }}
      />
    </Screen>
  );
}

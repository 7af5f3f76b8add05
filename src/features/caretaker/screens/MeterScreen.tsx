import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CaretakerFlat } from '../../../shared/infrastructure/api/generated';
import { ProgressBar } from '../../../shared/ui/components/ProgressBar';
import { SegmentedControl } from '../../../shared/ui/components/SegmentedControl';
import { Text } from '../../../shared/ui/components/Text';
import { MeterIllustration } from '../../../shared/ui/illustrations/MeterIllustration';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { CaretakerHeader } from '../components/CaretakerHeader';
import { FlatGrid } from '../components/FlatGrid';
import { FlatsBoundary } from '../components/FlatsBoundary';
import { LargeButton } from '../components/LargeButton';
import { MeterCompleteBanner } from '../components/MeterCompleteBanner';
import { PictureMessage } from '../components/PictureMessage';
import { useMeterScreen, type MeterScreenModel } from '../hooks/useMeterScreen';

function MonthProgress({ model }: { model: MeterScreenModel }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {model.monthOptions.length > 1 ? (
        <SegmentedControl
          label={t('month')}
          options={model.monthOptions}
          value={model.month}
          onChange={model.selectMonth}
        />
      ) : (
        <Text role="heading" size="heading" weight="bold">
          {model.monthLabel}
        </Text>
      )}
      <ProgressBar label={model.monthLabel} fraction={model.readFraction} />
      {model.isComplete && <MeterCompleteBanner />}
    </>
  );
}

export function MeterScreen(): ReactElement {
  const { t } = useTranslation(['caretaker', 'common']);
  const navigation = useNavigation();
  const model = useMeterScreen();
  const { month, nextFlat, closedReason } = model;

  function openFlat(flat: CaretakerFlat): void {
    navigation.navigate('CaretakerReading', { flatId: flat.id, month });
  }

  return (
    <Screen
      header={<CaretakerHeader title={t('home.meter')} count={model.progressText} />}
      footer={
        nextFlat ? (
          <LargeButton
            label={t('meter.next', { flatLabel: nextFlat.label })}
            icon={ArrowRight}
            onPress={() => openFlat(nextFlat)}
          />
        ) : (
          model.isComplete && (
            <LargeButton label={t('common:done')} icon={Check} onPress={navigation.goBack} />
          )
        )
      }
    >
      <FlatsBoundary>
        {closedReason ? (
          <ScrollContent canRefresh>
            <PictureMessage
              illustration={MeterIllustration}
              title={t('meter.closedTitle')}
              message={t(`meter.closedReasons.${closedReason}`, { month: model.monthLabel })}
            />
          </ScrollContent>
        ) : (
          <FlatGrid
            flats={model.flats}
            header={<MonthProgress model={model} />}
            readingMonth={month}
            onSelect={openFlat}
          />
        )}
      </FlatsBoundary>
    </Screen>
  );
}

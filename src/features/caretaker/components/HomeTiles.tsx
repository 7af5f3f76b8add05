import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JobsIllustration } from '../../../shared/ui/illustrations/JobsIllustration';
import { MeterIllustration } from '../../../shared/ui/illustrations/MeterIllustration';
import { ProblemIllustration } from '../../../shared/ui/illustrations/ProblemIllustration';
import { VisitorsIllustration } from '../../../shared/ui/illustrations/VisitorsIllustration';
import { formatMeterProgress, getDefaultReadingMonth } from '../domain/meter';
import { useCaretakerView } from '../hooks/useCaretakerView';
import { HomeTile } from './HomeTile';
import { JOBS } from './illustrations';

export function HomeTiles(): ReactElement {
  const { t } = useTranslation('caretaker');
  const navigation = useNavigation();
  const view = useCaretakerView();
  const hasMeterProgress = view.hasMeters && view.flats.length > 0;

  return (
    <>
      <View className="grow flex-row gap-3">
        <HomeTile
          label={t('home.jobs')}
          count={`${view.doneJobs.length} / ${JOBS.length}`}
          illustration={JobsIllustration}
          colorClass="bg-tile-yellow"
          onPress={() => navigation.navigate('CaretakerJobs')}
        />
        <HomeTile
          label={t('home.visitors')}
          count={String(view.visitors.length)}
          illustration={VisitorsIllustration}
          colorClass="bg-tile-violet"
          onPress={() => navigation.navigate('CaretakerVisitors')}
        />
      </View>
      <View className="grow flex-row gap-3">
        <HomeTile
          label={t('home.meter')}
          count={
            hasMeterProgress
              ? formatMeterProgress(view.flats, getDefaultReadingMonth(view))
              : undefined
          }
          illustration={MeterIllustration}
          colorClass="bg-tile-blue"
          onPress={() => navigation.navigate('CaretakerMeter')}
        />
        <HomeTile
          label={t('home.problem')}
          illustration={ProblemIllustration}
          colorClass="bg-tile-rose"
          onPress={() => navigation.navigate('CaretakerReportProblem')}
        />
      </View>
    </>
  );
}

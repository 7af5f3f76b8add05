import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ResidentOverview } from '../components/ResidentOverview';

export function MyFlatScreen({
  route,
}: StaticScreenProps<{ flatId: string } | undefined>): ReactElement {
  const { t } = useTranslation('navigation');
  const { formatList } = useFormatters();
  const { name, flats } = useBuilding();
  const flatId = route.params?.flatId;
  const flatLabels = flats.filter(flat => !flatId || flat.id === flatId).map(flat => flat.label);
  const subtitle = joinDetails(formatList(flatLabels), name);

  return (
    <Screen header={<ScreenHeader title={t('menu.MyFlat')} subtitle={subtitle} />}>
      <ResidentOverview flatId={flatId} />
    </Screen>
  );
}

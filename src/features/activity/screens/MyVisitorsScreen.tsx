import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { VisitorList } from '../components/VisitorList';

export function MyVisitorsScreen(): ReactElement {
  const { t } = useTranslation('activity');

  return (
    <Screen header={<ScreenHeader title={t('myVisitors')} subtitle={t('retention')} />}>
      <VisitorList scope="own" />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { CaretakerHeader } from '../components/CaretakerHeader';
import { JOBS } from '../components/illustrations';
import { JobTile } from '../components/JobTile';
import { SyncBanner } from '../components/SyncBanner';
import { TileGrid } from '../components/TileGrid';
import { useCaretakerView } from '../hooks/useCaretakerView';

export function JobsScreen(): ReactElement {
  const { t } = useTranslation('caretaker');
  const { doneJobs } = useCaretakerView();

  return (
    <Screen
      header={
        <CaretakerHeader title={t('jobs.title')} count={`${doneJobs.length} / ${JOBS.length}`} />
      }
    >
      <ScrollContent>
        <SyncBanner />
        <TileGrid>
          {JOBS.map(job => (
            <JobTile key={job} job={job} isDone={doneJobs.includes(job)} />
          ))}
        </TileGrid>
      </ScrollContent>
    </Screen>
  );
}

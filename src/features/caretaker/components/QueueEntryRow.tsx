import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import type { CaretakerFlat } from '../../../shared/infrastructure/api/generated';
import { useInstantText } from '../../../shared/ui/hooks/useInstantText';
import { MeterIllustration } from '../../../shared/ui/illustrations/MeterIllustration';
import { ProblemIllustration } from '../../../shared/ui/illustrations/ProblemIllustration';
import type { QueueEntry } from '../domain/queueEntry';
import { JOB_ILLUSTRATIONS, PURPOSE_ILLUSTRATIONS } from './illustrations';
import { PictureRow, type PictureRowProps } from './PictureRow';
import { RejectionPanel } from './RejectionPanel';

export function QueueEntryRow({
  entry,
  flats,
}: {
  entry: QueueEntry;
  flats: CaretakerFlat[];
}): ReactElement {
  const { t } = useTranslation('caretaker');
  const getInstantText = useInstantText();
  const { item, rejection } = entry;
  const flatLabel = 'flatId' in item && flats.find(flat => flat.id === item.flatId)?.label;

  function describeItem(): Omit<PictureRowProps, 'subtitle'> {
    switch (item.type) {
      case 'tick':
      case 'tick_undo':
        return {
          illustration: JOB_ILLUSTRATIONS[item.job],
          title: joinDetails(
            t(`jobs.names.${item.job}`),
            item.type === 'tick_undo' && t('jobs.undone'),
          ),
        };
      case 'visitor':
        return {
          illustration: PURPOSE_ILLUSTRATIONS[item.purpose],
          title: joinDetails(flatLabel, item.name ?? t(`visitors.purposes.${item.purpose}`)),
        };
      case 'reading':
        return {
          illustration: MeterIllustration,
          title: joinDetails(flatLabel, String(item.reading)),
        };
      case 'problem':
        return { illustration: ProblemIllustration, title: item.note };
    }
  }

  return (
    <>
      <PictureRow {...describeItem()} subtitle={getInstantText(item.capturedAt)} />
      {rejection && <RejectionPanel entry={entry} rejection={rejection} />}
    </>
  );
}

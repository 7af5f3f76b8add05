import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/ui/components/Card';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Section } from '../../../shared/ui/components/Section';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { useRateCancellation, type ScheduledChange } from '../hooks/useRateCancellation';
import { useScheduledRateText } from '../hooks/useScheduledRateText';

export function ScheduledRatesSection({
  changes,
}: {
  changes: ScheduledChange[];
}): ReactElement | null {
  const { t } = useTranslation(['settings', 'dues']);
  const getRateText = useScheduledRateText();
  const { canCancel, confirmCancellation } = useRateCancellation();
  if (changes.length === 0) {
    return null;
  }

  return (
    <Section title={t('scheduled.title')}>
      <RowGroup>
        {changes.map(change => (
          <ListRow
            key={`${change.effectiveMonth}_${change.amount}`}
            title={getRateText(change)}
            subtitle={change.flatIds && t('dues:flatCount', { count: change.flatIds.length })}
            trailing={
              <TextButton
                label={t('scheduled.undo')}
                accessibilityLabel={t('scheduled.undoRate', { rate: getRateText(change) })}
                isDisabled={!canCancel}
                onPress={() => confirmCancellation(change)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

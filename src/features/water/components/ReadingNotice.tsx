import Droplet from 'lucide-react-native/icons/droplet';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatReading } from '../../../shared/infrastructure/api/generated';
import { Notice } from '../../../shared/ui/components/Notice';
import { useUnitFormatters } from '../hooks/useUnitFormatters';

export function ReadingNotice({ flat }: { flat: FlatReading }): ReactElement | null {
  const { t } = useTranslation('water');
  const { formatConsumption } = useUnitFormatters();
  const { consumption, usualConsumption } = flat;

  if (flat.isPossibleLeak && consumption !== null && usualConsumption !== null) {
    const message = t('edit.leak', {
      units: formatConsumption(consumption),
      usualUnits: formatConsumption(usualConsumption),
    });
    return <Notice tone="warning" icon={Droplet} title={t('possibleLeak')} message={message} />;
  }
  if (flat.blockReason === 'reading_decreased') {
    return <Notice tone="warning" icon={Info} message={t('edit.decreased')} />;
  }
  return flat.previousReading === null ? <Notice icon={Info} message={t('edit.baseline')} /> : null;
}

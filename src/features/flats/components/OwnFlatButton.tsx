import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import type { FlatDetail, Household } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { useOwnFlatJoin } from '../hooks/useOwnFlatJoin';

/** Lets an admin without a flat join one that no owner has joined, without a code. */
export function OwnFlatButton({ flat }: { flat: FlatDetail | Household }): ReactElement | null {
  const { t } = useTranslation('flats');
  const hasOwnFlat = useBuilding().flats.length > 0;
  const { isPending, confirmJoin } = useOwnFlatJoin(flat);
  if (hasOwnFlat || flat.archived || flat.residents.some(({ role }) => role === 'owner')) {
    return null;
  }

  return (
    <Button
      variant="secondary"
      icon={House}
      label={t('preview.markOwnFlat')}
      isLoading={isPending}
      onPress={confirmJoin}
    />
  );
}

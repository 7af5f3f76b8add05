import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnerChange } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { Text } from '../../../shared/ui/components/Text';
import { Sheet } from '../../../shared/ui/overlays/Sheet';

interface OwnerChangeSheetProps {
  onSelect: (ownerChange: OwnerChange) => void;
  onClose: () => void;
}

export function OwnerChangeSheet({ onSelect, onClose }: OwnerChangeSheetProps): ReactElement {
  const { t } = useTranslation('flats');

  function selectChange(ownerChange: OwnerChange): void {
    onClose();
    onSelect(ownerChange);
  }

  return (
    <Sheet title={t('ownerChange.title')} onClose={onClose}>
      {slideOut => (
        <>
          <Text size="row" color="muted-foreground" className="mb-2">
            {t('ownerChange.message')}
          </Text>
          <Button
            variant="secondary"
            icon={KeyRound}
            label={t('ownerChange.newOwner')}
            onPress={() => slideOut(() => selectChange('new_owner'))}
          />
          <Button
            variant="secondary"
            icon={Pencil}
            label={t('ownerChange.correctedNumber')}
            onPress={() => slideOut(() => selectChange('corrected_number'))}
          />
        </>
      )}
    </Sheet>
  );
}

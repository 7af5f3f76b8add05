import House from 'lucide-react-native/icons/house';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../shared/ui/overlays/ActionSheet';
import type { DraftFlat } from '../domain/flatLayout';
import type { FlatDraft } from '../hooks/useFlatDraft';

interface DraftFlatSheetProps {
  draft: FlatDraft;
  flat: DraftFlat;
  onClose: () => void;
}

export function DraftFlatSheet({ draft, flat, onClose }: DraftFlatSheetProps): ReactElement {
  const { t } = useTranslation('flats');
  const label = flat.blockName ? `${flat.blockName}-${flat.number}` : flat.number;

  return (
    <ActionSheet
      title={t('flatTitle', { label })}
      onClose={onClose}
      actions={[
        {
          label: flat.isOwnFlat ? t('preview.unmarkOwnFlat') : t('preview.markOwnFlat'),
          icon: House,
          onPress: () => draft.toggleOwnFlat(flat),
        },
        {
          label: t('preview.remove'),
          icon: Trash,
          tone: 'destructive',
          onPress: () => draft.removeFlat(flat),
        },
      ]}
    />
  );
}

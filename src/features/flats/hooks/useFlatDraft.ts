import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { replaceBlockNumbers } from '../domain/draftBlocks';
import {
  countLayoutFlats,
  generateDraftFlats,
  type DraftFlat,
  type FlatLayout,
} from '../domain/flatLayout';

const EMPTY_LAYOUT: FlatLayout = {
  blockList: '',
  mode: 'floors',
  floorCount: '',
  flatsPerFloor: '',
  hasGroundFloor: false,
  flatList: '',
};

/** A layout form, and the editable list of flats that it generates. */
export interface FlatDraft {
  control: Control<FlatLayout>;
  isDirty: boolean;
  flats: DraftFlat[];
  /** Validates the layout. Edits to `flats` are kept unless the layout has changed. */
  applyLayout: (onApplied: () => void) => void;
  clearFlats: () => void;
  removeFlat: (flat: DraftFlat) => void;
  toggleOwnFlat: (flat: DraftFlat) => void;
  setBlockNumbers: (blockName: string | null, numbers: string[]) => void;
}

export function useFlatDraft(): FlatDraft {
  const { t } = useTranslation('errors');
  const form = useForm<FlatLayout>({ defaultValues: EMPTY_LAYOUT });
  const [flats, setFlats] = useState<DraftFlat[]>([]);
  const [appliedLayoutJson, setAppliedLayoutJson] = useState('');

  function applyValidLayout(layout: FlatLayout, onApplied: () => void): void {
    const limit = LIMITS.maxFlatsPerBuilding;
    if (countLayoutFlats(layout) > limit) {
      const fieldName = layout.mode === 'list' ? 'flatList' : 'flatsPerFloor';
      form.setError(
        fieldName,
        { message: t('flat_limit_exceeded', { limit }) },
        { shouldFocus: true },
      );
      return;
    }

    if (JSON.stringify(layout) !== appliedLayoutJson || flats.length === 0) {
      setAppliedLayoutJson(JSON.stringify(layout));
      setFlats(generateDraftFlats(layout));
    }
    onApplied();
  }

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    flats,
    applyLayout: onApplied => form.handleSubmit(layout => applyValidLayout(layout, onApplied))(),
    clearFlats: () => setFlats([]),
    removeFlat: target => setFlats(flats.filter(flat => flat !== target)),
    toggleOwnFlat: target =>
      setFlats(
        flats.map(flat => (flat === target ? { ...flat, isOwnFlat: !flat.isOwnFlat } : flat)),
      ),
    setBlockNumbers: (blockName, numbers) =>
      setFlats(replaceBlockNumbers(flats, blockName, numbers)),
  };
}

import { useTranslation } from 'react-i18next';
import { useFlatListDraft, type FlatListDraft } from './useFlatListDraft';
import { useFlatListSource, type FlatListSource } from './useFlatListSource';

/** The two steps of an import, for a screen that stores the result. */
export interface FlatListImport {
  source: FlatListSource;
  draft: FlatListDraft;
  /** Reads the pasted text, or returns to the corrected rows if the text has not changed. */
  submitSource: () => void;
  /** Replaces the screen's own action while a row is invalid. */
  fixAction: { label: string; openFirstRow: () => void } | null;
}

export function useFlatListImport(openReview: () => void, buildingId?: string): FlatListImport {
  const { t } = useTranslation('imports');
  const draft = useFlatListDraft(buildingId);
  const source = useFlatListSource(preview => {
    draft.loadPreview(preview);
    openReview();
  }, buildingId);

  const fixAction = {
    label: t('flats.fixRows', { count: draft.invalidRows.length }),
    openFirstRow: () => draft.setEditedRow(draft.invalidRows[0]),
  };
  return {
    source,
    draft,
    submitSource: draft.rows.length > 0 && !source.isDirty ? openReview : source.readPastedText,
    fixAction: draft.invalidRows.length > 0 ? fixAction : null,
  };
}

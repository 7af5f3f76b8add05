import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Selection } from '../hooks/useSelection';
import { TextButton } from './TextButton';

/** Adds `ids` to `selection`, or clears it once it holds them all. */
export function SelectAllButton({
  ids,
  selection,
}: {
  ids: string[];
  selection: Selection;
}): ReactElement {
  const { t } = useTranslation();

  return ids.every(id => selection.selectedIds.has(id)) ? (
    <TextButton label={t('selectNone')} onPress={selection.clearSelection} />
  ) : (
    <TextButton label={t('selectAll')} onPress={() => selection.addIds(ids)} />
  );
}

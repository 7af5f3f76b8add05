import Building from 'lucide-react-native/icons/building';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { SectionHeader } from '../../../shared/ui/components/Section';
import { Text } from '../../../shared/ui/components/Text';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { groupDraftByBlock, type DraftBlock } from '../domain/draftBlocks';
import type { DraftFlat } from '../domain/flatLayout';
import type { FlatDraft } from '../hooks/useFlatDraft';
import { DraftBlockSheet } from './DraftBlockSheet';
import { DRAFT_COLUMN_COUNT, DraftFlatRow } from './DraftFlatRow';
import { DraftFlatSheet } from './DraftFlatSheet';

/** A block's header, or one row of its flats. */
type PreviewRow = DraftBlock | DraftFlat[];

function buildPreviewRows(flats: DraftFlat[]): PreviewRow[] {
  return groupDraftByBlock(flats).flatMap(block => {
    const rows: PreviewRow[] = [block];
    for (let index = 0; index < block.flats.length; index += DRAFT_COLUMN_COUNT) {
      rows.push(block.flats.slice(index, index + DRAFT_COLUMN_COUNT));
    }
    return rows;
  });
}

export function FlatDraftPreview({ draft }: { draft: FlatDraft }): ReactElement {
  const { t } = useTranslation('flats');
  const { formatBlockName } = useFormatters();
  const [selectedFlat, setSelectedFlat] = useState<DraftFlat | null>(null);
  const [editedBlock, setEditedBlock] = useState<DraftBlock | null>(null);

  function formatBlockTitle({ name, flats }: DraftBlock): string {
    return joinDetails(name && formatBlockName(name), t('flatCount', { count: flats.length }));
  }

  function renderRow({ item }: { item: PreviewRow }): ReactElement {
    if (Array.isArray(item)) {
      return <DraftFlatRow flats={item} onPressFlat={setSelectedFlat} />;
    }
    const editButton = (
      <TextButton label={t('preview.editList')} onPress={() => setEditedBlock(item)} />
    );
    return <SectionHeader title={formatBlockTitle(item)} action={editButton} />;
  }

  if (draft.flats.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon={Building}
          title={t('preview.emptyTitle')}
          message={t('preview.emptyMessage')}
        />
      </ScrollContent>
    );
  }

  return (
    <>
      <FlatList
        data={buildPreviewRows(draft.flats)}
        renderItem={renderRow}
        initialNumToRender={16}
        ListHeaderComponent={<Text color="muted-foreground">{t('preview.hint')}</Text>}
        contentContainerClassName="px-5 pb-5"
      />
      {selectedFlat && (
        <DraftFlatSheet draft={draft} flat={selectedFlat} onClose={() => setSelectedFlat(null)} />
      )}
      {editedBlock && (
        <DraftBlockSheet
          title={formatBlockTitle(editedBlock)}
          draft={draft}
          block={editedBlock}
          onClose={() => setEditedBlock(null)}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui/components/Button';
import { Sheet } from '../../../shared/ui/overlays/Sheet';
import type { DraftBlock } from '../domain/draftBlocks';
import { parseFlatList } from '../domain/parseFlatList';
import type { FlatDraft } from '../hooks/useFlatDraft';
import { FlatListField } from './FlatListField';

interface DraftBlockSheetProps {
  title: string;
  draft: FlatDraft;
  block: DraftBlock;
  onClose: () => void;
}

export function DraftBlockSheet({
  title,
  draft,
  block,
  onClose,
}: DraftBlockSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { flatList: block.flats.map(flat => flat.number).join(', ') },
  });

  function saveNumbers(flatList: string): void {
    draft.setBlockNumbers(block.name, parseFlatList(flatList).values);
    onClose();
  }

  return (
    <Sheet title={title} isDirty={form.formState.isDirty} onClose={onClose}>
      {slideOut => (
        <>
          <FlatListField control={form.control} name="flatList" />
          <Button
            label={t('done')}
            onPress={form.handleSubmit(({ flatList }) => slideOut(() => saveNumbers(flatList)))}
          />
        </>
      )}
    </Sheet>
  );
}

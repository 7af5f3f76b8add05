import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/ui/components/Card';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';

export function ImportFlatsRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('imports');

  return (
    <RowGroup>
      <ListRow
        title={t('flats.title')}
        subtitle={t('flats.description')}
        leading={<IconTile icon={FileSpreadsheet} tone="accent" />}
        onPress={onPress}
      />
    </RowGroup>
  );
}

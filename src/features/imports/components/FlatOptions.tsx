import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../../../shared/domain/search';
import type { BankStatementPreview } from '../../../shared/infrastructure/api/generated';
import { RowGroup } from '../../../shared/ui/components/Card';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { SearchInput } from '../../../shared/ui/components/SearchInput';
import { Text } from '../../../shared/ui/components/Text';

/** A sheet does not virtualize its content. */
const MAX_VISIBLE_FLATS = 50;

interface FlatOptionsProps {
  flats: BankStatementPreview['flats'];
  onChoose: (flatId: string) => void;
}

export function FlatOptions({ flats, onChoose }: FlatOptionsProps): ReactElement {
  const { t } = useTranslation(['imports', 'flats', 'common']);
  const [searchText, setSearchText] = useState('');
  const matchingFlats = flats.filter(flat =>
    matchesSearch(searchText, [flat.label, flat.ownerName]),
  );

  return (
    <>
      <SearchInput
        placeholder={t('flats:searchPlaceholder')}
        value={searchText}
        onChange={setSearchText}
      />
      {matchingFlats.length === 0 ? (
        <Text color="muted-foreground">{t('common:noResults.title')}</Text>
      ) : (
        <RowGroup>
          {matchingFlats.slice(0, MAX_VISIBLE_FLATS).map(flat => (
            <ListRow
              key={flat.id}
              title={flat.label}
              subtitle={flat.ownerName}
              onPress={() => onChoose(flat.id)}
            />
          ))}
        </RowGroup>
      )}
      {matchingFlats.length > MAX_VISIBLE_FLATS && (
        <Text color="muted-foreground">{t('statement.moreFlats')}</Text>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { Dropdown } from '../../../shared/ui/components/Dropdown';
import { SearchInput } from '../../../shared/ui/components/SearchInput';
import type { FlatSearch } from '../hooks/useFlatSearch';

const MIN_SEARCH_WIDTH = 120;

export function FlatSearchBar({ search }: { search: FlatSearch }): ReactElement {
  const { t } = useTranslation('flats');
  const { formatBlockName } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const blockOptions = search.blockNames.map(name => ({
    value: name,
    label: formatBlockName(name),
  }));

  return (
    <View className="flex-row flex-wrap gap-2 px-5 pb-2">
      <View className="shrink grow" style={{ flexBasis: MIN_SEARCH_WIDTH * fontScale }}>
        <SearchInput
          placeholder={t('searchPlaceholder')}
          value={search.text}
          onChange={search.setText}
        />
      </View>
      {blockOptions.length > 0 && (
        <Dropdown
          label={t('block')}
          options={[{ value: null, label: t('allBlocks') }, ...blockOptions]}
          value={search.blockName}
          onChange={search.setBlockName}
        />
      )}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { Dropdown } from '../../../shared/ui/components/Dropdown';
import { SearchInput } from '../../../shared/ui/components/SearchInput';
import type { FlatSearch } from '../hooks/useFlatSearch';

export function FlatSearchBar({ search }: { search: FlatSearch }): ReactElement {
  const { t } = useTranslation('flats');
  const { formatBlockName } = useFormatters();
  const blockOptions = search.blockNames.map(name => ({
    value: name,
    label: formatBlockName(name),
  }));

  return (
    <View className="flex-row gap-2 px-5 pb-2">
      <View className="flex-1">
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

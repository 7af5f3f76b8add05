import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import type { Month } from '../../../shared/domain/calendar';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { CaretakerFlat } from '../../../shared/infrastructure/api/generated';
import { Chip } from '../../../shared/ui/components/Chip';
import { usePullToRefresh } from '../../../shared/ui/hooks/usePullToRefresh';
import { FlatTile } from './FlatTile';
import { OfflineNote } from './OfflineNote';

const COLUMN_COUNT = 3;

interface FlatGridProps {
  flats: CaretakerFlat[];
  header: ReactNode;
  /** Marks the flats that have a reading for this month. */
  readingMonth?: Month;
  onSelect: (flat: CaretakerFlat) => void;
}

export function FlatGrid({ flats, header, readingMonth, onSelect }: FlatGridProps): ReactElement {
  const { t } = useTranslation('caretaker');
  const { formatBlockName } = useFormatters();
  const refreshControl = usePullToRefresh();
  const [selectedName, setSelectedName] = useState<string | null>(null);
  const blockNames = [...new Set(flats.flatMap(flat => flat.blockName ?? []))];
  const blockName = blockNames.find(name => name === selectedName) ?? null;

  return (
    <FlatList
      data={blockName ? flats.filter(flat => flat.blockName === blockName) : flats}
      numColumns={COLUMN_COUNT}
      keyExtractor={flat => flat.id}
      renderItem={({ item: flat }) => (
        <View className="w-1/3 p-1">
          <FlatTile
            label={flat.label}
            reading={readingMonth ? flat.readings[readingMonth] : undefined}
            onPress={() => onSelect(flat)}
          />
        </View>
      )}
      ListHeaderComponent={
        <View className="gap-3 px-1 pb-2">
          <OfflineNote />
          {header}
          {blockNames.length > 1 && (
            <ScrollView
              horizontal
              role="radiogroup"
              aria-label={t('flats.block')}
              showsHorizontalScrollIndicator={false}
              contentContainerClassName="grow gap-2"
            >
              {[null, ...blockNames].map(name => (
                <Chip
                  key={name ?? ''}
                  isLarge
                  label={name ? formatBlockName(name) : t('flats.allBlocks')}
                  isSelected={name === blockName}
                  onPress={() => setSelectedName(name)}
                />
              ))}
            </ScrollView>
          )}
        </View>
      }
      refreshControl={refreshControl}
      windowSize={7}
      contentContainerClassName="px-4 pb-5"
    />
  );
}

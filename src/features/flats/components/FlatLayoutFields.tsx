import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Notice } from '../../../shared/ui/components/Notice';
import { SegmentedControl } from '../../../shared/ui/components/SegmentedControl';
import { Field } from '../../../shared/ui/forms/Field';
import { IntegerField } from '../../../shared/ui/forms/IntegerField';
import { SwitchField } from '../../../shared/ui/forms/SwitchField';
import { TextField } from '../../../shared/ui/forms/TextField';
import {
  countLayoutFlats,
  listLayoutNumbers,
  MAX_FLATS_PER_FLOOR,
  MAX_FLOOR_COUNT,
  type FlatLayout,
} from '../domain/flatLayout';
import { parseBlockList } from '../domain/parseFlatList';
import { useListErrorMessage } from '../hooks/useListErrorMessage';
import { FlatListField } from './FlatListField';

const LAYOUT_MODES = ['floors', 'list'] as const;
const MAX_SAMPLE_LENGTH = 5;
const MIN_COUNT_FIELD_WIDTH = 120;

interface FlatLayoutFieldsProps {
  control: Control<FlatLayout>;
  existingBlockNames?: string[];
}

function LayoutSummary({ control }: { control: Control<FlatLayout> }): ReactElement | null {
  const { t } = useTranslation('flats');
  const layout = useWatch({ control }) as FlatLayout;
  const numbers = listLayoutNumbers(layout);
  if (numbers.length === 0) {
    return null;
  }

  const sample =
    numbers.length > MAX_SAMPLE_LENGTH + 1
      ? [...numbers.slice(0, MAX_SAMPLE_LENGTH), `… ${numbers.at(-1)}`]
      : numbers;
  return (
    <Notice
      tone="accent"
      icon={LayoutGrid}
      title={t('flatCount', { count: countLayoutFlats(layout) })}
      message={sample.join(', ')}
    />
  );
}

function FloorFields({ control }: { control: Control<FlatLayout> }): ReactElement {
  const { t } = useTranslation('flats');
  const fieldStyle = { flexBasis: MIN_COUNT_FIELD_WIDTH * useWindowDimensions().fontScale };

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <View className="shrink grow" style={fieldStyle}>
          <IntegerField
            control={control}
            name="floorCount"
            label={t('layout.floorCount')}
            min={1}
            max={MAX_FLOOR_COUNT}
          />
        </View>
        <View className="shrink grow" style={fieldStyle}>
          <IntegerField
            control={control}
            name="flatsPerFloor"
            label={t('layout.flatsPerFloor')}
            min={1}
            max={MAX_FLATS_PER_FLOOR}
          />
        </View>
      </View>
      <SwitchField
        control={control}
        name="hasGroundFloor"
        label={t('layout.groundFloor')}
        hint={t('layout.groundFloorHint')}
      />
    </>
  );
}

export function FlatLayoutFields({
  control,
  existingBlockNames = [],
}: FlatLayoutFieldsProps): ReactElement {
  const { t } = useTranslation('flats');
  const getListErrorMessage = useListErrorMessage();
  const { field: modeField } = useController({ control, name: 'mode' });

  return (
    <>
      <TextField
        isOptional={existingBlockNames.length === 0}
        control={control}
        name="blockList"
        label={t('layout.blocks')}
        hint={
          existingBlockNames.length > 0
            ? t('layout.existingBlocksHint', { names: existingBlockNames.join(', ') })
            : t('layout.blocksHint')
        }
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={Infinity}
        validate={text => getListErrorMessage(parseBlockList(text))}
      />
      <Field label={t('layout.mode')}>
        <SegmentedControl
          label={t('layout.mode')}
          options={LAYOUT_MODES.map(mode => ({ value: mode, label: t(`layout.modes.${mode}`) }))}
          value={modeField.value}
          onChange={modeField.onChange}
        />
      </Field>
      {modeField.value === 'floors' ? (
        <FloorFields control={control} />
      ) : (
        <FlatListField control={control} name="flatList" />
      )}
      <LayoutSummary control={control} />
    </>
  );
}

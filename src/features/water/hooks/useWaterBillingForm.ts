import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { formatRupees, parseValidAmount } from '../../../shared/domain/money';
import { matchesSearch } from '../../../shared/domain/search';
import type { FlatReading, WaterMonth } from '../../../shared/infrastructure/api/generated';
import { useIsOnline } from '../../../shared/ui/hooks/useIsOnline';
import { sortByPriority } from '../domain/flatReadings';

export interface WaterBillingForm {
  control: Control<{ totalCost: string }>;
  isDirty: boolean;
  blockedFlats: FlatReading[];
  visibleFlats: FlatReading[];
  searchText: string;
  setSearchText: (text: string) => void;
  canPreview: boolean;
  openPreview: () => void;
}

/** The cost follows the month's water expenses until the admin types another. */
export function useWaterBillingForm({
  month,
  hasMeters,
  flats,
  expenseAmount,
}: WaterMonth): WaterBillingForm {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const { control, formState, handleSubmit } = useForm({
    values: { totalCost: expenseAmount > 0 ? formatRupees(expenseAmount) : '' },
    resetOptions: { keepDirtyValues: true },
  });
  const meteredFlats = hasMeters ? flats : [];
  const blockedFlats = meteredFlats.filter(flat => flat.blockReason);

  return {
    control,
    isDirty: formState.dirtyFields.totalCost === true,
    blockedFlats,
    visibleFlats: sortByPriority(meteredFlats).filter(flat =>
      matchesSearch(searchText, [flat.flatLabel]),
    ),
    searchText,
    setSearchText,
    canPreview: isOnline && blockedFlats.length === 0,
    openPreview: handleSubmit(({ totalCost }) =>
      navigation.navigate('WaterPreview', { month, totalCost: parseValidAmount(totalCost) }),
    ),
  };
}

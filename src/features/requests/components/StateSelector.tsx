import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { RequestState } from '../../../shared/infrastructure/api/generated';
import { Text } from '../../../shared/ui/components/Text';
import { useRequestCountsQuery } from '../hooks/queries';
import { REQUEST_STATES } from './stateStyles';

interface StateSelectorProps {
  value: RequestState;
  onChange: (state: RequestState) => void;
}

/** The columns of the admin's board, each with its count. */
export function StateSelector({ value, onChange }: StateSelectorProps): ReactElement {
  const { t } = useTranslation('requests');
  const counts = useRequestCountsQuery().data;

  return (
    <View role="radiogroup" aria-label={t('state')} className="flex-row gap-2 px-5 pb-3">
      {REQUEST_STATES.map(state => {
        const isSelected = state === value;
        const colorClass = isSelected ? 'border-banner bg-banner' : 'border-border bg-card';
        const label = t(`states.${state}`);
        return (
          <Pressable
            key={state}
            role="radio"
            aria-label={counts ? `${label}: ${counts[state]}` : label}
            aria-checked={isSelected}
            onPress={() => onChange(state)}
            className={`flex-1 items-center rounded-2xl border px-0.5 py-2 active:opacity-70 ${colorClass}`}
          >
            <Text
              size="title"
              weight="bold"
              color={isSelected ? 'banner-foreground' : 'foreground'}
              maxFontSizeMultiplier={1.2}
            >
              {counts?.[state] ?? '–'}
            </Text>
            <Text
              size="caption"
              weight="medium"
              color={isSelected ? 'banner-foreground' : 'muted-foreground'}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

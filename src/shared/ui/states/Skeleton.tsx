import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../components/Card';

export interface SkeletonShape {
  /** A banner or summary card above the rows. */
  hasSummary?: boolean;
  rowCount?: number;
}

export function Skeleton({ hasSummary, rowCount = 6 }: SkeletonShape): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-3">
      {hasSummary && (
        <View className="gap-4 rounded-2xl border border-border bg-card p-5">
          <View className="h-3 w-2/5 rounded-full bg-muted" />
          <View className="h-8 w-3/5 rounded-lg bg-muted" />
          <View className="h-3 rounded-full bg-muted" />
        </View>
      )}
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="h-[68px] flex-row items-center gap-3 px-4">
            <View className="h-10 w-10 rounded-xl bg-muted" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-2/5 rounded-full bg-muted" />
              <View className="h-3 w-3/4 rounded-full bg-muted" />
            </View>
            <View className="h-3.5 w-16 rounded-full bg-muted" />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterChips } from '../../../shared/ui/components/FilterChips';
import { SectionHeader } from '../../../shared/ui/components/Section';
import { Text } from '../../../shared/ui/components/Text';
import { TextButton } from '../../../shared/ui/components/TextButton';
import type { StatementReviewModel } from '../hooks/useStatementReview';

export function StatementFilters({ review }: { review: StatementReviewModel }): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const { visibleRows } = review;
  const selectedCount = visibleRows.filter(row => row.isSelected).length;
  const isEverySelected = selectedCount === visibleRows.length;

  return (
    <View>
      <View className="-mx-5">
        <FilterChips
          label={t('statement.title')}
          options={review.statusCounts.map(({ status, rowCount }) => ({
            value: status,
            label: `${t(`statement.statuses.${status}`)} ${rowCount}`,
          }))}
          value={review.status}
          onChange={review.setStatus}
        />
      </View>
      {review.status === 'unmatched' && visibleRows.length > 0 && (
        <Text color="muted-foreground" className="pb-3">
          {t('statement.unmatchedHint')}
        </Text>
      )}
      {review.status === 'suggested' && visibleRows.length > 0 && (
        <View className="-mt-2">
          <SectionHeader
            title={t('statement.selected', { selectedCount, rowCount: visibleRows.length })}
            action={
              <TextButton
                label={t(isEverySelected ? 'common:selectNone' : 'common:selectAll')}
                onPress={() => review.selectRows(visibleRows, !isEverySelected)}
              />
            }
          />
        </View>
      )}
    </View>
  );
}

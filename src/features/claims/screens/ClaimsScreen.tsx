import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sumAmounts } from '../../../shared/domain/money';
import { Button } from '../../../shared/ui/components/Button';
import { FilterChips } from '../../../shared/ui/components/FilterChips';
import { SelectionBar } from '../../../shared/ui/components/SelectionBar';
import { useIsOnline } from '../../../shared/ui/hooks/useIsOnline';
import { BulkResultsScreen } from '../../../shared/ui/layout/BulkResultsScreen';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { useLastUpdatedText } from '../../../shared/ui/states/useLastUpdatedText';
import { PendingClaimList } from '../components/PendingClaimList';
import { ResolvedClaimList } from '../components/ResolvedClaimList';
import { useClaimsScreen, type ClaimsViewModel } from '../hooks/useClaimsScreen';

function ClaimActionBar(viewModel: ClaimsViewModel): ReactElement {
  const { t } = useTranslation('claims');
  const isOffline = !useIsOnline();
  const { selectedClaims, selection, isConfirming } = viewModel;

  return (
    <SelectionBar
      summary={t('selected', { claimCount: selectedClaims.length })}
      totalAmount={sumAmounts(selectedClaims, claim => claim.amount)}
      onClear={selection.clearSelection}
    >
      <View className="flex-row flex-wrap gap-2">
        <View className="grow">
          <Button
            variant="destructiveOutline"
            label={t('reject.action')}
            isDisabled={isOffline || isConfirming}
            onPress={viewModel.rejectSelection}
          />
        </View>
        <View className="grow">
          <Button
            label={t('confirm')}
            isDisabled={isOffline}
            isLoading={isConfirming}
            onPress={viewModel.confirmSelection}
          />
        </View>
      </View>
    </SelectionBar>
  );
}

export function ClaimsScreen(): ReactElement {
  const { t } = useTranslation('claims');
  const viewModel = useClaimsScreen();
  const { query, view, selectedClaims, resultRows } = viewModel;
  const lastUpdated = useLastUpdatedText(query);

  if (resultRows) {
    return (
      <BulkResultsScreen
        title={t('title')}
        advice={t('partialAdvice')}
        rows={resultRows}
        onDone={viewModel.closeResults}
      />
    );
  }

  const pendingLabel = `${t('states.pending')} ${query.data?.length ?? ''}`.trim();
  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={lastUpdated} />}
      footer={view === 'pending' && selectedClaims.length > 0 && <ClaimActionBar {...viewModel} />}
    >
      <FilterChips
        label={t('title')}
        options={[
          { value: 'pending', label: pendingLabel },
          { value: 'past', label: t('past') },
        ]}
        value={view}
        onChange={viewModel.setView}
      />
      {view === 'past' ? (
        <ResolvedClaimList />
      ) : (
        <QueryBoundary query={query} offlineMessage={t('offline')}>
          {claims => <PendingClaimList claims={claims} selection={viewModel.selection} />}
        </QueryBoundary>
      )}
    </Screen>
  );
}

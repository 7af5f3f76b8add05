import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchInput } from '../../../shared/ui/components/SearchInput';
import { SectionHeader } from '../../../shared/ui/components/Section';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { CardList } from '../../../shared/ui/layout/CardList';
import { NoResultsState } from '../../../shared/ui/states/NoResultsState';
import type { ShareDraft } from '../hooks/useShareDraft';
import type { SplitFormModel } from '../hooks/useSplitForm';
import { CandidateRow } from './CandidateRow';
import { ShareBalanceNotice } from './ShareBalanceNotice';

function CandidateFilter({ draft }: { draft: ShareDraft }): ReactElement {
  const { t } = useTranslation(['splits', 'common']);
  const { matchingCandidates, isEveryMatchSelected } = draft;

  const selectAllButton = matchingCandidates.length > 0 && (
    <TextButton
      label={isEveryMatchSelected ? t('common:selectNone') : t('common:selectAll')}
      onPress={() => draft.setSelected(matchingCandidates, !isEveryMatchSelected)}
    />
  );

  return (
    <>
      <SearchInput
        placeholder={t('form.search')}
        value={draft.searchText}
        onChange={draft.setSearchText}
      />
      <SectionHeader
        title={t('form.selected', { count: draft.shares.length })}
        action={selectAllButton}
      />
    </>
  );
}

export function ParticipantsStep({ form }: { form: SplitFormModel }): ReactElement {
  const { draft } = form;
  const equalShares = form.equalSharesQuery.data;
  const lastUserId = draft.shares.at(-1)?.userId;

  return (
    <>
      <View className="px-5 pb-3">
        <ShareBalanceNotice form={form} />
      </View>
      <CardList
        items={draft.matchingCandidates}
        getKey={candidate => candidate.userId}
        header={<CandidateFilter draft={draft} />}
        emptyState={<NoResultsState onClearFilters={() => draft.setSearchText('')} />}
        renderRow={candidate => (
          <CandidateRow
            candidate={candidate}
            method={form.method}
            amountText={draft.amountTexts.get(candidate.userId)}
            equalAmount={
              candidate.userId === lastUserId
                ? equalShares?.lastShareAmount
                : equalShares?.shareAmount
            }
            hasAttemptedSave={form.hasAttemptedSave}
            setSelected={draft.setSelected}
            setAmountText={draft.setAmountText}
          />
        )}
      />
    </>
  );
}

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import type { SplitMethod, SplitParticipant } from '../../../shared/infrastructure/api/generated';
import { Checkbox } from '../../../shared/ui/components/Checkbox';
import { Input } from '../../../shared/ui/components/Input';
import { Text } from '../../../shared/ui/components/Text';
import { WrappingRow } from '../../../shared/ui/components/WrappingRow';
import { parseShareAmount } from '../domain/splitValues';
import { useParticipantLabels } from '../hooks/useParticipantLabels';
import type { ShareDraft } from '../hooks/useShareDraft';
import { ParticipantName } from './ParticipantName';

const INPUT_WIDTH = 132;

interface CandidateRowProps extends Pick<ShareDraft, 'setSelected' | 'setAmountText'> {
  candidate: SplitParticipant;
  method: SplitMethod;
  /** Undefined when the candidate is not selected. */
  amountText: string | undefined;
  equalAmount: number | undefined;
  hasAttemptedSave: boolean;
}

export const CandidateRow = memo((props: CandidateRowProps): ReactElement => {
  const { candidate, method, amountText, equalAmount, hasAttemptedSave } = props;
  const { t } = useTranslation('splits');
  const { name } = useParticipantLabels(candidate);
  const { fontScale } = useWindowDimensions();
  const isSelected = amountText !== undefined;
  const hasInput = isSelected && method === 'custom';
  const isInvalid = hasInput && hasAttemptedSave && parseShareAmount(amountText) === 0;

  function toggleSelection(): void {
    props.setSelected([candidate], !isSelected);
  }

  const amountInput = hasInput && (
    <View className="max-w-full" style={{ width: INPUT_WIDTH * fontScale }}>
      <Input
        isCompact
        aria-label={t('form.shareOf', { name })}
        inputMode="decimal"
        placeholder="0.00"
        value={amountText}
        onChangeText={text => props.setAmountText(candidate.userId, text)}
        isInvalid={isInvalid}
        leading={<Text color="muted-foreground">₹</Text>}
      />
    </View>
  );
  const equalAmountText = isSelected && equalAmount !== undefined && (
    <Text size="row" weight="bold">
      {formatAmount(equalAmount)}
    </Text>
  );

  return (
    <View className={isSelected ? 'bg-selection' : 'bg-card'}>
      <View className="min-h-16 flex-row items-center pr-4">
        <Checkbox
          label={joinDetails(name, ...candidate.flatLabels)}
          isChecked={isSelected}
          onToggle={toggleSelection}
        />
        <WrappingRow
          className="flex-1 py-2"
          minTextWidth={72}
          trailing={amountInput || equalAmountText}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={toggleSelection}
            className="min-h-12 justify-center active:opacity-60"
          >
            <ParticipantName participant={candidate} />
          </Pressable>
        </WrappingRow>
      </View>
      {isInvalid && (
        <Text size="detail" color="destructive" className="px-4 pb-2 text-right">
          {t('form.shareInvalid')}
        </Text>
      )}
    </View>
  );
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import type { SplitShare } from '../../../shared/infrastructure/api/generated';
import { Avatar } from '../../../shared/ui/components/Avatar';
import { Checkbox } from '../../../shared/ui/components/Checkbox';
import { Text } from '../../../shared/ui/components/Text';
import { WrappingRow } from '../../../shared/ui/components/WrappingRow';
import { useParticipantLabels } from '../hooks/useParticipantLabels';
import { useShareSettlement } from '../hooks/useShareSettlement';
import { ParticipantName } from './ParticipantName';
import { SettlementChip } from './SettlementChip';

export function ShareRow({ splitId, share }: { splitId: string; share: SplitShare }): ReactElement {
  const { t } = useTranslation('splits');
  const { name } = useParticipantLabels(share);
  const { isPending, submitInput } = useShareSettlement(splitId, share);

  const amountWithStatus = (
    <View className="items-end gap-0.5">
      <Text size="row" weight="bold">
        {formatAmount(share.amount)}
      </Text>
      <SettlementChip isSettled={share.settled} />
    </View>
  );

  return (
    <View
      aria-busy={isPending}
      className={`min-h-[68px] flex-row items-center pr-4 ${isPending ? 'opacity-50' : 'opacity-100'}`}
    >
      <View className="w-[68px] items-center justify-center self-stretch">
        {share.canSettle ? (
          <View className="flex-1 flex-row">
            <Checkbox
              label={t('settle.toggle', { name })}
              isChecked={share.settled}
              onToggle={() => submitInput(!share.settled)}
            />
          </View>
        ) : (
          <Avatar name={share.name ?? name} />
        )}
      </View>
      <WrappingRow className="flex-1 py-2.5" trailing={amountWithStatus}>
        <ParticipantName participant={share} />
      </WrappingRow>
    </View>
  );
}

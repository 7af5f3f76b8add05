import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { PendingClaim } from '../../../shared/infrastructure/api/generated';
import { Checkbox } from '../../../shared/ui/components/Checkbox';
import { Icon } from '../../../shared/ui/components/Icon';
import { Text } from '../../../shared/ui/components/Text';
import { listWarnings } from '../domain/claimWarnings';
import { ClaimSummary } from './ClaimSummary';

interface PendingClaimRowProps {
  claim: PendingClaim;
  isSelected: boolean;
  onToggle: (claimId: string) => void;
}

export const PendingClaimRow = memo(
  ({ claim, isSelected, onToggle }: PendingClaimRowProps): ReactElement => {
    const { t } = useTranslation('claims');
    const toggleClaim = (): void => onToggle(claim.id);

    return (
      <View className={`flex-row ${isSelected ? 'bg-selection' : 'bg-card'}`}>
        <Checkbox
          label={t('select', { flatLabel: claim.flatLabel })}
          isChecked={isSelected}
          onToggle={toggleClaim}
        />
        <Pressable role="button" onPress={toggleClaim} className="flex-1 pr-4 active:opacity-60">
          <ClaimSummary claim={claim}>
            {listWarnings(claim).map(warning => (
              <View
                key={warning}
                className="mt-1 flex-row items-center gap-1.5 rounded-lg bg-warning-surface px-2 py-1"
              >
                <Icon source={TriangleAlert} size={14} color="warning" />
                <Text size="detail" weight="medium" color="warning" className="flex-1">
                  {t(`warnings.${warning}`, { receiptNumber: claim.matchingReceiptNumber })}
                </Text>
              </View>
            ))}
          </ClaimSummary>
        </Pressable>
      </View>
    );
  },
);

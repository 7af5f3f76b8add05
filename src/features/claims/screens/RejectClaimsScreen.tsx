import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Claim } from '../../../shared/infrastructure/api/generated';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { PillButton } from '../../../shared/ui/components/PillButton';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { TextField } from '../../../shared/ui/forms/TextField';
import { BulkResultsScreen } from '../../../shared/ui/layout/BulkResultsScreen';
import { CardList } from '../../../shared/ui/layout/CardList';
import { ClaimSummary } from '../components/ClaimSummary';
import { useRejectClaimsForm } from '../hooks/useRejectClaimsForm';

const COMMON_REASONS = ['notReceived', 'wrongAmount', 'duplicate'] as const;

function renderClaimRow(claim: Claim): ReactElement {
  return (
    <View accessible className="px-4">
      <ClaimSummary claim={claim} />
    </View>
  );
}

export function RejectClaimsScreen({
  route,
}: StaticScreenProps<{ claims: Claim[] }>): ReactElement {
  const { t } = useTranslation('claims');
  const navigation = useNavigation();
  const { claims } = route.params;
  const form = useRejectClaimsForm(claims);
  const title = t('reject.title', { count: claims.length });

  if (form.resultRows) {
    return (
      <BulkResultsScreen
        title={title}
        advice={t('reject.partialAdvice')}
        rows={form.resultRows}
        onDone={navigation.goBack}
      />
    );
  }

  const fields = (
    <View className="gap-2 pb-3">
      <TextField
        isOptional
        control={form.control}
        name="reason"
        label={t('reject.reason')}
        maxLength={LIMITS.maxNoteLength}
        hint={t('reject.consequence')}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {COMMON_REASONS.map(key => t(`reject.reasons.${key}`)).map(reason => (
          <PillButton key={reason} label={reason} onPress={() => form.setReason(reason)} />
        ))}
      </View>
    </View>
  );

  return (
    <FormScreen
      hasOwnScrolling
      title={title}
      form={form}
      submitLabel={title}
      submitVariant="destructive"
    >
      <CardList
        header={fields}
        items={claims}
        getKey={claim => claim.id}
        renderRow={renderClaimRow}
      />
    </FormScreen>
  );
}

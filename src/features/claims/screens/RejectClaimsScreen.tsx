import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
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
import type { ClaimResultRow } from '../domain/buildResultRows';
import { useRejectClaimsForm } from '../hooks/useRejectClaimsForm';

const COMMON_REASONS = ['notReceived', 'wrongAmount', 'duplicate'] as const;

function renderClaimRow(claim: Claim): ReactElement {
  return (
    <View accessible className="px-4">
      <ClaimSummary claim={claim} />
    </View>
  );
}

function RejectionResults({
  title,
  rows,
}: {
  title: string;
  rows: ClaimResultRow[];
}): ReactElement {
  const { t } = useTranslation('claims');
  const navigation = useNavigation();
  const rejectedCount = rows.filter(row => !row.errorCode).length;

  return (
    <BulkResultsScreen
      title={title}
      summary={t('reject.partialSummary', { rejectedCount, totalCount: rows.length })}
      advice={t('reject.partialAdvice')}
      rows={rows}
      savedStatus={{ tone: 'destructive', icon: X, label: t('states.rejected') }}
      failedStatus={{ tone: 'neutral', icon: Minus, label: t('reject.skipped') }}
      onDone={navigation.goBack}
    />
  );
}

export function RejectClaimsScreen({
  route,
}: StaticScreenProps<{ claims: Claim[] }>): ReactElement {
  const { t } = useTranslation('claims');
  const { claims } = route.params;
  const form = useRejectClaimsForm(claims);
  const title = t('reject.title', { count: claims.length });

  if (form.resultRows) {
    return <RejectionResults title={title} rows={form.resultRows} />;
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

import type { StaticScreenProps } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { joinDetails } from '../../../shared/domain/text';
import type { ResidentFlat } from '../../../shared/infrastructure/api/generated';
import { BookDateField } from '../../../shared/ui/forms/DateField';
import { FormLoader } from '../../../shared/ui/forms/FormLoader';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { NoOwnFlatState, useResidentHomeQuery } from '../../home';
import { NoUpiIdNotice } from '../components/NoUpiIdNotice';
import { PaidPromptSheet } from '../components/PaidPromptSheet';
import { PayableAmountNotice } from '../components/PayableAmountNotice';
import { PayAmountCard } from '../components/PayAmountCard';
import { ReferenceField } from '../components/ReferenceField';
import { StepHeading } from '../components/StepHeading';
import { UpiOptions } from '../components/UpiOptions';
import { usePayScreen } from '../hooks/usePayScreen';
import type { UpiLaunch } from '../hooks/useUpiLaunchStorage';

interface PayFormProps {
  flat: ResidentFlat;
  upiId: string | null;
  launch?: UpiLaunch;
}

function PayForm({ flat, upiId, launch }: PayFormProps): ReactElement {
  const { t } = useTranslation('claims');
  const building = useBuilding();
  const { form, payment, paidPrompt, dismissPrompt, ...upiOptions } = usePayScreen(
    flat,
    upiId,
    launch,
  );

  return (
    <FormScreen
      hasOwnScrolling
      title={t('pay.title')}
      subtitle={joinDetails(flat.flatLabel, building.name)}
      form={form}
      submitLabel={t('pay.submit')}
      submitIcon={Check}
      submitVariant={payment && upiOptions.apps?.length !== 0 ? 'secondary' : 'primary'}
      offlineMessage={t('pay.offline')}
    >
      <ScrollContent scrollToTopKey={form.mutation.hasSucceeded() ? undefined : form.payableAmount}>
        <PayableAmountNotice form={form} />
        <PayAmountCard form={form} />
        <StepHeading number={1} title={payment ? t('pay.payStep') : t('pay.payStepWithoutId')} />
        {payment ? <UpiOptions {...upiOptions} payment={payment} /> : <NoUpiIdNotice />}
        <StepHeading number={2} title={t('pay.claimStep')} />
        {/* The prompt contains the reference field, and a form value has one input at a time. */}
        {paidPrompt.isOpen ? (
          <PaidPromptSheet form={form} onClose={paidPrompt.close} onDismiss={dismissPrompt} />
        ) : (
          <ReferenceField control={form.control} />
        )}
        <BookDateField control={form.control} name="paidOn" label={t('pay.paidOn')} />
      </ScrollContent>
    </FormScreen>
  );
}

export function PayScreen({
  route,
}: StaticScreenProps<{ flatId: string; launch?: UpiLaunch }>): ReactElement {
  const { t } = useTranslation('claims');
  const query = useResidentHomeQuery();

  return (
    <FormLoader title={t('pay.title')} query={query}>
      {({ flats, upiId }) => {
        const flat = flats.find(({ flatId }) => flatId === route.params.flatId);
        return flat ? (
          <PayForm flat={flat} upiId={upiId} launch={route.params.launch} />
        ) : (
          <Screen header={<ScreenHeader title={t('pay.title')} />}>
            <ScrollContent>
              <NoOwnFlatState />
            </ScrollContent>
          </Screen>
        );
      }}
    </FormLoader>
  );
}
